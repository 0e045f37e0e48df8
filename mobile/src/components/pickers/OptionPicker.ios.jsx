import { Picker } from '@react-native-picker/picker';
import { colors } from '@/constants/theme';
import { WheelSheet } from './WheelSheet';

export function OptionPicker({ options, value, ...rest }) {
  return (
    <WheelSheet
      value={value ?? options[0].value}
      spokenValue={options.find((option) => option.value === value)?.label}
      renderWheel={(draft, setDraft) => (
        <Picker selectedValue={draft} onValueChange={(_, index) => setDraft(options[index].value)}>
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} color={colors.text} />
          ))}
        </Picker>
      )}
      {...rest}
    />
  );
}
