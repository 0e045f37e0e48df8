import { Picker } from '@react-native-picker/picker';
import { UnseenControl } from './UnseenControl';

/** Android and browsers open their own list of options from a tap on the control. */
export function OptionPicker({ label, options, value, onChange, disabled, style, children }) {
  return (
    <UnseenControl
      style={style}
      renderControl={(control) => (
        <Picker
          accessibilityLabel={label}
          prompt={label}
          enabled={!disabled}
          selectedValue={value}
          onValueChange={(_, index) => onChange(options[index].value)}
          {...control}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      )}
    >
      {children}
    </UnseenControl>
  );
}
