import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BOUND_NONCE } from '@rules/google-return';

/**
 * Shows Google's account chooser, which sends its answer to `redirectUri`. It reaches the app at `returnUrl`.
 * Resolves to `{ idToken, verifier }`, or to null when the user backs out.
 */
export async function promptGoogle({ clientId, authUrl, redirectUri, returnUrl = redirectUri }) {
  const verifier = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: BOUND_NONCE + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier)) },
  });
  const address = await request.makeAuthUrlAsync({ authorizationEndpoint: authUrl });
  const { type, url } = await openAuthSessionAsync(address, returnUrl);
  if (type !== 'success') return null;

  const { params, error } = request.parseReturnUrl(url);
  if (params.error === 'access_denied') return null;
  if (error) throw error;
  return { idToken: params.id_token, verifier };
}
