import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/App';
import { closeApps, launchStore } from './device';
import './system';

// React and React Navigation report what would misbehave on a phone only through the console.
let complaints;
beforeEach(() => void (complaints = jest.spyOn(console, 'error').mockClear()));
afterEach(() => expect(complaints).not.toHaveBeenCalled());

/** Shows the app over a store that is already running. */
export function showApp(state) {
  // A real server's answers come when they will, never inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App state={state} />);
}

/** Mounts the whole app, signed in as `person` if one is given. */
export async function renderApp(person) {
  const state = await launchStore(person);
  showApp(state);
  return state;
}

/** Closes the app, and opens it on another person's phone. */
export async function switchPhone(person) {
  screen.unmount();
  await closeApps();
  return renderApp(person);
}

/** Ends the app as the system does, and opens it again on the same phone once `meanwhile` is done. */
export async function restartApp(app, meanwhile) {
  await app.persistor.flush();
  screen.unmount();
  app.kill();
  await meanwhile?.();
  const restarted = await renderApp();
  await control('Profile', 'tab');
  return restarted;
}

const textOutside = (node) =>
  typeof node === 'string'
    ? [node]
    : node?.type === 'Text'
      ? []
      : (node?.children ?? []).flatMap(textOutside);

/** A browser shows text that is outside <Text>, and a phone does not. */
export const expectNoStrayText = () => expect([screen.toJSON()].flat().flatMap(textOutside)).toEqual([]);

const user = userEvent.setup();

export const control = (name, role = 'button') => screen.findByRole(role, { name });

// Not user.press, which holds for real time: on a busy machine that turns into a long press.
export async function tap(name, role = 'button') {
  const target = await screen.findByRole(role, { name, disabled: false });
  expectNoStrayText();
  fireEvent.press(target);
}

export async function type(label, text) {
  const labelled = await screen.findAllByLabelText(label);
  await user.paste(
    labelled.find((node) => node.type === 'TextInput'),
    text,
  );
}
