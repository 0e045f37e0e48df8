import { dateLabel } from '@rules/dates';
import { MomentPicker } from './MomentPicker';
import { PickerFace } from './PickerFace';

/** Picks a "YYYY-MM-DD" date. `children` are the trigger; without them it looks like a field. */
export function DatePicker({ label, value, placeholder = 'Choose a date', hint, error, children, ...rest }) {
  return (
    <MomentPicker mode="date" label={label} value={value} {...rest}>
      {children ?? (
        <PickerFace
          label={label}
          icon="calendar-outline"
          text={value && dateLabel(value)}
          placeholder={placeholder}
          hint={hint}
          error={error}
        />
      )}
    </MomentPicker>
  );
}
