import { OptionPicker } from './OptionPicker';
import { PickerFace } from './PickerFace';

/**
 * Picks one of `options`, each `{ value, label }`, from the platform's own list.
 * `children` are the trigger; without them it looks like a field.
 */
export function Select({ label, hideLabel, hint, error, options, value, children, ...rest }) {
  const chosen = options.find((option) => option.value === value);
  return (
    <OptionPicker label={label} options={options} value={value} {...rest}>
      {children ?? (
        <PickerFace label={hideLabel ? null : label} text={chosen?.label} hint={hint} error={error} />
      )}
    </OptionPicker>
  );
}
