import { Pressable, StyleSheet } from 'react-native';
import { size } from '@/constants/theme';
import { tick } from './haptics';

/** The base of every control: 44 points at least, and dimmed while pressed. `haptic` adds a tick on phones. */
export function Touchable({ label, role = 'button', haptic, disabled, onPress, style, ...rest }) {
  function press() {
    if (haptic) tick();
    onPress?.();
  }

  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
