import { AuthRequest, Prompt } from 'expo-auth-session';

export const GOOGLE = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Shows Google's account chooser. Resolves to `{ request, params }`, or null when the user backs out. */
export async function promptGoogle(settings) {
  const request = new AuthRequest({ scopes: ['openid', 'email'], prompt: Prompt.SelectAccount, ...settings });
  const { type, params, error } = await request.promptAsync(GOOGLE);
  if (type === 'error' && params.error !== 'access_denied') throw error;
  return type === 'success' ? { request, params } : null;
}
