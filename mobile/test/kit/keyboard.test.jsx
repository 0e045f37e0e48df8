import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/layout/Screen';
import { renderInFrame } from './renderInFrame';

const KEYBOARD = { endCoordinates: { screenY: 508, height: 336 } };

const emit = (name) => act(async () => DeviceEventEmitter.emit(name, KEYBOARD));

// Nothing is laid out under Jest, so these stand for the phone's own views.
const view = (bottom, rest) => ({ getBoundingClientRect: () => ({ bottom }), ...rest });

test("a footer's button rises to just above the keyboard", async () => {
  renderInFrame(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Screen title="New order" footer={<Button title="Place order" />} />
    </SafeAreaInsetsContext>,
  );
  const [frame] = screen.UNSAFE_getByType(KeyboardAvoidingView).children;
  fireEvent(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
  await emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');
  expect(frame.children[0]).toHaveStyle({ paddingBottom: 336 - 34 });
});

test.each([
  ['behind the footer is scrolled clear of it', 480, [[{ y: 100 + 50 + 56 }]]],
  ['already in view stays where it is', 300, []],
])('a field %s', async (_, bottom, scrolls) => {
  const list = view(430, { scrollTop: 100, scrollTo: jest.fn() });
  const row = view(bottom + 8, { parentElement: list });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(view(bottom, { parentElement: row }));
  renderInFrame(null);
  await emit('keyboardDidShow');
  expect(list.scrollTo.mock.calls).toEqual(scrolls);
});
