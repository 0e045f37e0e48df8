import { use, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { MessageContext } from '../layout/Screen';
import { useModalKeys } from './useModalKeys';

/**
 * What a sheet and a dialog share: the role, the backdrop, every way of closing, and room for a toast at the top.
 * `centred` content gives up as much room below, so that its buttons stay where they are.
 */
export function ModalFrame({ label, onClose, centred, children }) {
  const keys = useModalKeys(onClose);
  const message = use(MessageContext);
  const { top } = useSafeAreaInsets();
  const [messageHeight, setMessageHeight] = useState(0);
  const room = message ? messageHeight : 0;
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={() => onClose()}
      style={styles.frame}
      {...keys}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View
        style={[styles.content, { marginTop: room }, centred && [styles.centred, { marginBottom: room }]]}
      >
        {children}
      </View>
      {message ? (
        <View
          onLayout={({ nativeEvent }) => setMessageHeight(nativeEvent.layout.height)}
          style={[styles.message, { top }]}
        >
          {message}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineWidth: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xxl },
  message: { position: 'absolute', left: 0, right: 0 },
  backdrop: { backgroundColor: colors.backdrop },
});
