import Toast from 'react-native-toast-message';

const READING_MS = 3500;
const ACTING_MS = 6000;

/** `kind` is "success", "error" or "info"; `action` is `{ label, onPress }`. */
export function showToast({ text, kind = 'success', action, duration }) {
  Toast.show({
    type: 'message',
    visibilityTime: duration ?? (action || kind === 'error' ? ACTING_MS : READING_MS),
    props: { text, kind, action },
  });
}
