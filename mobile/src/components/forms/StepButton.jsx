import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Touchable } from '../base/Touchable';
import { useStableCallback } from '../base/useStableCallback';

const HOLD_MS = 350;
const REPEAT_MS = 80;

// A browser would take the focus from an emptied number, and ADD would replace the button before its click.
const keepFocus = (event) => event.preventDefault();

/** Any button that changes a quantity. */
export const QuantityButton = (props) => <Touchable haptic onMouseDown={keepFocus} {...props} />;

/** Steps once on a tap, and again and again while it is held and `repeats` allows. Its sign is − or, with `plus`, +. */
export function StepButton({ label, plus, onStep, repeats }) {
  const { color: backgroundColor } = useAccent();
  const [held, setHeld] = useState(false);
  const step = useStableCallback(onStep);

  useEffect(() => {
    if (!held || !repeats) return undefined;
    const timer = setInterval(step, REPEAT_MS);
    return () => clearInterval(timer);
  }, [held, repeats, step]);

  function hold() {
    step();
    setHeld(true);
  }

  // Two bars cost far less to draw than an icon's glyph.
  return (
    <QuantityButton
      label={label}
      delayLongPress={HOLD_MS}
      onPress={step}
      onLongPress={hold}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    >
      <View style={[styles.across, { backgroundColor }]} />
      {plus ? <View style={[styles.upright, { backgroundColor }]} /> : null}
    </QuantityButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round, outlineOffset: -4 },
  across: { width: 14, height: 2 },
  upright: { position: 'absolute', width: 2, height: 14 },
});
