import * as BackgroundTask from 'expo-background-task';
import { setBackgroundWork } from '@/services/backgroundWork';
import { request } from '@/services/http';
import { serverAddress as addressOnTheWeb } from '@/services/serverAddress.web';
import { APP_RETURN_URL } from '@rules/google-return';
import { expo as manifest } from '../../app.json';

afterEach(() => jest.useRealTimers());

test('a call ends after ten seconds, even if the phone never answers its abort', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  const answer = request({ path: '/health' });
  jest.advanceTimersByTime(10_000);
  expect(await answer).toMatchObject({ error: { code: 'unreachable', temporary: true } });
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

test("a built web app calls the server that serves it, whatever the phones' address is", () => {
  globalThis.__DEV__ = false;
  process.env.EXPO_PUBLIC_API_URL = 'https://orders.example.com';
  globalThis.location = { origin: 'http://127.0.0.1:3000' };
  expect(addressOnTheWeb()).toBe('http://127.0.0.1:3000');
  globalThis.__DEV__ = true;
  expect(addressOnTheWeb()).toBe('https://orders.example.com');
});

test('the background task ends up as it was last wanted', async () => {
  let registered = true;
  BackgroundTask.registerTaskAsync.mockImplementation(async () => void (registered = true));
  BackgroundTask.unregisterTaskAsync.mockImplementation(async () => {
    await new Promise(setImmediate);
    registered = false;
  });
  await Promise.all([setBackgroundWork(false), setBackgroundWork(true)]);
  expect(registered).toBe(true);
});

test("the app takes links under the scheme to which Google's answer is passed on", () => {
  expect(APP_RETURN_URL.split(':')[0]).toBe(manifest.scheme);
});
