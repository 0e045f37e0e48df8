import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
