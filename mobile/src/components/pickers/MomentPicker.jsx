import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateLimits, MOMENT_FORMATS, openingMoment } from './momentFormats';
import { Touchable } from '../base/Touchable';

/** Android's own dialog. iOS and the web have their twins beside this file. */
export function MomentPicker({ mode, value, min, max, onChange, ...rest }) {
  const format = MOMENT_FORMATS[mode];

  function open() {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: openingMoment({ mode, value, min, max }),
      onValueChange: (_, moment) => onChange(format.write(moment)),
      ...dateLimits({ min, max }),
    });
  }

  return <Touchable aria-valuetext={value ? format.say(value) : undefined} onPress={open} {...rest} />;
}
