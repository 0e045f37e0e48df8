import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, shadows, size, space } from '@/constants/theme';
import { Button } from '../buttons/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useLargeText } from '../base/useLargeText';
import { useTextScale } from '../base/useTextScale';

const ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'notifications', color: 'info' },
};

function Message({ text, kind, action, hide }) {
  // Beside an icon and a button, large text would run a word a line down half the screen.
  const stacked = useLargeText();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  function act() {
    hide();
    action.onPress();
  }

  return (
    <Pressable
      role="status"
      accessible={false}
      tabIndex={-1}
      onPress={() => hide()}
      style={[styles.toast, !stacked && styles.row]}
    >
      {stacked ? null : <Icon size={22} {...ICONS[kind]} />}
      <Text variant="label" style={[styles.text, !stacked && styles.textBeside]}>
        {text}
      </Text>
      {action ? (
        <Button
          variant="link"
          title={action.label}
          onPress={act}
          style={stacked ? styles.actionBelow : styles.actionBeside}
        />
      ) : null}
    </Pressable>
  );
}

// The library only slides a toast out of view, which would leave its button for the keyboard to find.
const CONFIG = {
  message: ({ isVisible, props, hide }) => (isVisible ? <Message {...props} hide={hide} /> : null),
};

/** Messages come under the header, so that Back and the screen's action stay within reach. A tap clears one. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // In large text a header takes a second line.
  const header = size.header + size.touch * (useTextScale() - 1);
  return <Toast config={CONFIG} type="message" topOffset={top + header + space.xs} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.raised,
    alignSelf: 'stretch',
    minHeight: size.control,
    marginHorizontal: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { paddingVertical: space.md },
  textBeside: { flex: 1 },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { alignSelf: 'flex-end', marginTop: -space.md },
});
