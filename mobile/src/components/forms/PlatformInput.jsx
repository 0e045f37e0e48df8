import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput } from 'react-native';
import { useFocus } from './useFocus';

export function PlatformInput({ selectTextOnFocus, onFocus, onBlur, ...rest }) {
  const [focused, focusHandlers] = useFocus({ onFocus, onBlur });
  // A sheet rises above the keyboard only for its library's own input.
  const Box = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  // Left on, Android selects everything again at the next layout, and typing 24 could leave 4.
  return <Box selectTextOnFocus={selectTextOnFocus && !focused} {...focusHandlers} {...rest} />;
}
