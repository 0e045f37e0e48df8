import { View } from 'react-native';
import { tabThroughRows } from './tabThroughRows';
import { useStableCallback } from '../base/useStableCallback';

/**
 * react-native-web reports a layout a moment late, to the handler that it had before. If the list has
 * shrunk by then, that handler names a row that is gone and FlashList throws, so the newest is called.
 */
export function ListCell({ index, onLayout, ...rest }) {
  const reportLayout = useStableCallback(onLayout);
  return <View dataSet={{ index }} onKeyDownCapture={tabThroughRows} onLayout={reportLayout} {...rest} />;
}
