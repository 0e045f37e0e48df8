import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput } from 'react-native';

/** A sheet rises above the keyboard only for its library's own input. */
export function PlatformInput(props) {
  const inSheet = useBottomSheetInternal(true) !== null;
  return inSheet ? <BottomSheetTextInput {...props} /> : <TextInput {...props} />;
}
