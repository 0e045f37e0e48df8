import { useEffect, useEffectEvent, useState } from 'react';
import { IconButton } from './IconButton';

const HOLD_MS = 350;
const REPEAT_MS = 80;

/** Steps once on a tap, and again and again while it is held and `repeats` allows. */
export function StepButton({ onStep, repeats, ...rest }) {
  const [held, setHeld] = useState(false);
  const step = useEffectEvent(() => onStep());

  useEffect(() => {
    if (!held || !repeats) return undefined;
    const timer = setInterval(step, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held, repeats]);

  function hold() {
    onStep();
    setHeld(true);
  }

  return (
    <IconButton
      size={20}
      color="accent"
      haptic
      delayLongPress={HOLD_MS}
      onPress={onStep}
      onLongPress={hold}
      onPressOut={() => setHeld(false)}
      {...rest}
    />
  );
}
