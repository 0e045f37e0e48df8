import { exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { GOOGLE, promptGoogle } from './googleRequest';
import { withinTimeLimit } from './timeLimit';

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
  return (await withinTimeLimit(() => exchangeCodeAsync({ ...client, ...proof }, GOOGLE))).idToken;
}
