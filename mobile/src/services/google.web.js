import { maybeCompleteAuthSession } from 'expo-web-browser';

// In the pop-up that Google sends back to, this hands the answer to the page that opened it.
maybeCompleteAuthSession();

const loadRequest = () => import('./googleRequest');

export const offersGoogle = () => true;

/** Fetches the code before the tap, since a browser blocks a pop-up that opens long after one. */
export const prepareGoogle = () => void loadRequest().catch(console.warn);

export async function askGoogle(client) {
  const { promptGoogle } = await loadRequest();
  return promptGoogle({ ...client, redirectUri: `${location.origin}/app/sign-in` });
}
