import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GOOGLE, promptGoogle } from './googleRequest';
import { TIMEOUT_MS } from './http';

export const googleClientId = () =>
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;

/** Resolves to an ID token, or to null when the user backs out. */
export async function askGoogleForIdToken() {
  const { ios, android } = Constants.expoConfig;
  const appId = Platform.OS === 'ios' ? ios.bundleIdentifier : android.package;
  const client = { clientId: googleClientId(), redirectUri: `${appId}:/oauthredirect` };
  const answer = await promptGoogle(client);
  if (!answer) return null;

  const proof = { code: answer.params.code, extraParams: { code_verifier: answer.request.codeVerifier } };
  let timer;
  const tooSlow = new Promise(
    (_, reject) => (timer = setTimeout(reject, TIMEOUT_MS, new Error('Google is slow'))),
  );
  const exchange = exchangeCodeAsync({ ...client, ...proof }, GOOGLE);
  return (await Promise.race([exchange, tooSlow]).finally(() => clearTimeout(timer))).idToken;
}
