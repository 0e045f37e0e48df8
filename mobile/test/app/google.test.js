import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { askGoogleForIdToken } from '@/services/google';

// expo-auth-session runs for real, between stand-ins for the system browser and Google's token address.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});

process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';

const answerWith = (query) =>
  WebBrowser.openAuthSessionAsync.mockImplementation(async (address, redirect) => ({
    type: 'success',
    url: `${redirect}?state=${new URL(address).searchParams.get('state')}&${query}`,
  }));

beforeEach(() => (globalThis.fetch = jest.fn()));

test("the code is exchanged with this platform's client id and its proof", async () => {
  answerWith('code=the-code');
  const tokens = { access_token: 'access', id_token: 'the-id-token' };
  fetch.mockResolvedValue({
    ok: true,
    headers: new Map([['content-type', 'application/json']]),
    json: async () => tokens,
    text: async () => JSON.stringify(tokens),
  });

  expect(await askGoogleForIdToken()).toBe('the-id-token');
  expect(Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body))).toMatchObject({
    client_id: `${Platform.OS}-client`,
    redirect_uri: 'app.milkorders:/oauthredirect',
    code: 'the-code',
    code_verifier: expect.stringMatching(/^.{43,}$/),
  });
});

test('backing out is no error', async () => {
  WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await askGoogleForIdToken()).toBeNull();
  answerWith('error=access_denied');
  expect(await askGoogleForIdToken()).toBeNull();
});

test('a failed exchange is reported', async () => {
  answerWith('code=the-code');
  fetch.mockRejectedValue(new Error('No network'));
  await expect(askGoogleForIdToken()).rejects.toThrow('No network');
});
