import { ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { v4 as randomId } from 'uuid';
import { promptGoogle } from './googleRequest';

// In the pop-up that Google sends back to, this hands the answer to the page that opened it.
maybeCompleteAuthSession();

export const googleClientId = () => process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

export async function askGoogleForIdToken() {
  const answer = await promptGoogle({
    clientId: googleClientId(),
    redirectUri: `${location.origin}/app/sign-in`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomId() },
  });
  return answer?.params.id_token ?? null;
}
