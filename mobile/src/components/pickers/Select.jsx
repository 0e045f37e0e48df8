import { OptionPicker } from './OptionPicker';
import { PickerFace } from './PickerFace';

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
