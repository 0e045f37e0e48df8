import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * react-native-web reports a layout a moment late, to the handler that it had before. If the list has
 * shrunk by then, that handler names a row that is gone and FlashList throws, so the newest is called.
 */
export function ListCell({ onLayout, ...rest }) {
  const newest = useRef(onLayout);
  useLayoutEffect(() => {
    newest.current = onLayout;
  });
  return <View onLayout={(event) => newest.current(event)} {...rest} />;
}
