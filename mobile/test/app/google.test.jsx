// The app, expo-auth-session, the server and its return page all run. Google and the system's browser are stand-ins.
import { runInNewContext } from 'node:vm';
import { screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { clientFor, refused } from '../../../server/test/support/client';
import { startGoogle } from '../../../server/test/support/google';
import { withRealServer } from '../support/device';
import { control, renderApp, tap } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, getRandomValues, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomValues,
    randomUUID,
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

let google;
beforeAll(async () => void (google = await startGoogle()));
afterAll(() => google.stop());
const network = withRealServer(() => google.settings);
beforeAll(() => google.redirectUris.push(`${network.proxy.url}/auth/google/return`));
afterEach(() => delete process.env.EXPO_PUBLIC_IOS_GOOGLE);

const textAt = async (address) => (await fetch(address)).text();

/** Follows that link of Google's chooser, runs the page that it leads to, and gives the app's address. */
async function browse(address, choice) {
  const [, link] = new RegExp(`href="([^"]+)">${choice}`).exec(await textAt(address));
  const [, script] = /<script>([^]+)<\/script>/.exec(await textAt(link));
  const location = { hash: new URL(link).hash, replace: jest.fn() };
  const window = {};
  runInNewContext(script, {
    window,
    location,
    history: { replaceState() {} },
    document: { getElementById: () => ({}) },
  });
  window.onload();
  return location.replace.mock.lastCall[0];
}

async function signInWith(visit) {
  WebBrowser.openAuthSessionAsync.mockImplementation(async (address, returnUrl) => {
    const url = await visit(address);
    return url?.startsWith(returnUrl) ? { type: 'success', url } : { type: 'cancel' };
  });
  await tap('Continue with Google');
}

async function openSignIn() {
  await renderApp();
  await screen.findByLabelText('Password');
}

test('the answer returns through our server, and is of no use to another app that catches it', async () => {
  await openSignIn();
  let caught;
  await signInWith(async (address) => (caught = await browse(address, 'Continue')));
  expect(await control(/Retailer/, 'radio')).toBeOnTheScreen();

  expect(caught).toMatch(/^milkorders:\/\/google#/);
  const idToken = new URLSearchParams(new URL(caught).hash.slice(1)).get('id_token');
  await refused(clientFor(network.server.url).post('/auth/google', { idToken }), 401, 'unauthorized');
});

test('an answer to another attempt is refused, and backing out is no error', async () => {
  await openSignIn();
  const failure = /Google sign-in did not (finish|work)/;
  const visits = [
    [(address) => browse(address.replace('state=', 'state=other'), 'Continue'), /did not finish/],
    [(address) => browse(address, 'Cancel')],
    [(address) => browse(address.replace('nonce=', 'nonce=other'), 'Continue'), /did not work/],
    [() => null],
  ];
  for (const [visit, problem] of visits) {
    await signInWith(visit);
    if (problem) await screen.findByText(problem);
    else await waitFor(() => expect(screen.queryByText(failure)).toBeNull());
  }
});

test('an iOS build can leave Google out, and Sign in links to the privacy page', async () => {
  process.env.EXPO_PUBLIC_IOS_GOOGLE = 'off';
  await openSignIn();
  expect(screen.queryAllByText('Continue with Google')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  Linking.openURL.mockResolvedValueOnce(true);
  await tap('Privacy', 'link');
  expect(await textAt(Linking.openURL.mock.lastCall[0])).toMatch(/How to delete it/);
});
