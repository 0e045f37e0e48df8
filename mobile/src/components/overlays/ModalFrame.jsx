import { Pressable, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useModalKeys } from './useModalKeys';

/** What a sheet and a dialog share: the role, the backdrop, and every way of closing. */
export function ModalFrame({ label, onClose, style, children }) {
  const keys = useModalKeys(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={() => onClose()}
      style={[styles.frame, style]}
      {...keys}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, outlineWidth: 0 },
  backdrop: { backgroundColor: colors.backdrop },
});
