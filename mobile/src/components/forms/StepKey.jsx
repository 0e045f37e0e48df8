import { Touchable } from '../base/Touchable';

/** A button that changes a quantity. After `holdMs`, `onHold` takes the place of `onPress`, until `onLift`. */
export function StepKey({ holdMs, onHold, onLift, ...rest }) {
  return <Touchable haptic delayLongPress={holdMs} onLongPress={onHold} onPressOut={onLift} {...rest} />;
}
