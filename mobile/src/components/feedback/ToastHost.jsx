import { useState } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Toast from 'react-native-toast-message';
import { colors, radius, shadows, size, space, tones } from '@/constants/theme';
import { Button } from '../buttons/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { useLargeText } from '../base/useLargeText';
import { MessageContext } from '../layout/Screen';

const LOOKS = {
  success: { icon: 'checkmark-circle', ...tones.success },
  error: { icon: 'alert-circle', ...tones.danger },
  info: { icon: 'notifications', ...tones.info },
};

function Message({ text, kind, action }) {
  // Beside an icon and a button, large text would run a word a line down half the screen.
  const stacked = useLargeText();
  const { icon, color } = LOOKS[kind];

  function act() {
    Toast.hide();
    action.onPress();
  }

  return (
    <Pressable
      role="status"
      accessible={false}
      tabIndex={-1}
      onPress={() => Toast.hide()}
      style={[styles.toast, { borderColor: color }, !stacked && styles.row]}
    >
      {stacked ? null : <Icon size={22} name={icon} color={color} />}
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

// The library says what shows and for how long. Its own view floats over the screen, so it draws nothing.
const CONFIG = { message: () => null };

/** Hands the message of the moment to the screen, sheet or dialog in front, which makes room for it. */
export function ToastHost({ children }) {
  const [message, setMessage] = useState(null);

  function show({ props }) {
    AccessibilityInfo.announceForAccessibility(props.text);
    setMessage(<Message {...props} />);
  }

  return (
    <MessageContext value={message}>
      {children}
      <Toast config={CONFIG} type="message" onShow={show} onHide={() => setMessage(null)} />
    </MessageContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.card,
    minHeight: size.control,
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { paddingVertical: space.md },
  textBeside: { flex: 1 },
  actionBeside: { maxWidth: '40%' },
  actionBelow: { alignSelf: 'flex-end', marginTop: -space.md },
});
