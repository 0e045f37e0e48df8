import { MomentPicker } from './MomentPicker';
import { PickerFace } from './PickerFace';

/** Picks an "HH:MM" time. `children` are the trigger; without them it looks like a field. */
export function TimePicker({ label, value, hint, error, children, ...rest }) {
  return (
    <MomentPicker mode="time" label={label} value={value} {...rest}>
      {children ?? (
        <PickerFace
          label={label}
          icon="time-outline"
          text={value}
          placeholder="Choose a time"
          hint={hint}
          error={error}
        />
      )}
    </MomentPicker>
  );
}
