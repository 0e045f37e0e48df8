import { useEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { size, space } from '@/constants/theme';

/** For whatever scrolls: a tap on a button counts at once, and on iOS a drag puts the keyboard away. */
export const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.select({ ios: 'on-drag' }),
};

// For the field's message, or a stepper's quick-add buttons.
const ROOM_BELOW = size.touch + space.md;

const bottomOf = (node) => node.getBoundingClientRect().bottom;

const scrollViewAround = (node) => (!node || node.scrollTo ? node : scrollViewAround(node.parentElement));

function revealFocusedInput() {
  const input = TextInput.State.currentlyFocusedInput();
  const scrollView = scrollViewAround(input);
  const covered = scrollView && bottomOf(input) + ROOM_BELOW - bottomOf(scrollView);
  if (covered > 0) scrollView.scrollTo({ y: scrollView.scrollTop + covered });
}

/**
 * A Screen shrinks for the keyboard, and its footer rises. Android then scrolls the field in use into what
 * is left. On iOS, React Native's own aids know only of the keyboard, and leave it behind the footer.
 */
export function useFocusedInputInView() {
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => listener.remove();
  }, []);
}
