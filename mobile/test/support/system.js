// What the phone's system does to the app from outside.
import { act } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

/** The module's listeners, newest first. */
function listenersOf(module) {
  const listeners = [];
  jest.spyOn(module, 'addEventListener').mockImplementation((_, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  return listeners;
}

const backListeners = listenersOf(BackHandler);
const linkListeners = listenersOf(Linking);

/** Android's back button. Resolves to false when the app leaves it to the system, which closes the app. */
export async function pressBack() {
  let handled;
  await act(async () => void (handled = backListeners.some((listener) => listener())));
  return handled;
}

export const openLink = (url) => act(async () => [...linkListeners].forEach((listener) => listener({ url })));

/** The link by which the app is opened from now on, until the test ends. */
export const launchBy = (url) => void Linking.getInitialURL.mockResolvedValue(url);

beforeEach(() => launchBy(null));
