import { getInitialURL } from 'expo-linking';

/** The link that opened the app. Read as the bundle loads, before navigation rewrites the browser's address. */
export const launchLink = getInitialURL();
