import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { useAccent } from '../base/Accent';
import { dateLimits, MOMENT_FORMATS, openingMoment } from './momentFormats';
import { WheelSheet } from './WheelSheet';

export function MomentPicker({ mode, value, min, max, onChange, ...rest }) {
  const accent = useAccent();
  const format = MOMENT_FORMATS[mode];
  return (
    <WheelSheet
      value={openingMoment({ mode, value, min, max })}
      spokenValue={value ? format.say(value) : undefined}
      onChange={(moment) => onChange(format.write(moment))}
      renderWheel={(draft, setDraft) => (
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          onValueChange={(_, moment) => setDraft(moment)}
          accentColor={accent.color}
          themeVariant="light"
          style={styles.picker}
          {...dateLimits({ min, max })}
        />
      )}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
