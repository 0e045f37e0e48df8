import { Platform } from 'react-native';
import { APP_RETURN_URL, RETURN_PATH } from '@rules/google-return';
import { promptGoogle } from './googleRequest';
import { serverAddress } from './serverAddress';

/** Apple may refuse an app that offers Google and no sign-in of Apple's kind, so a build can leave it out. */
export const offersGoogle = () => Platform.OS !== 'ios' || process.env.EXPO_PUBLIC_IOS_GOOGLE !== 'off';

export function prepareGoogle() {}

/** Takes `{ clientId, authUrl }`. Google no longer returns to an app's own scheme, so it returns to our server. */
export const askGoogle = (client) =>
  promptGoogle({ ...client, redirectUri: serverAddress() + RETURN_PATH, returnUrl: APP_RETURN_URL });
