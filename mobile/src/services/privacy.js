import { Linking } from 'react-native';
import { serverAddress } from './serverAddress';

/** The server gives its own page there, or passes on to the operator's. */
export const openPrivacyPage = () => Linking.openURL(`${serverAddress()}/privacy`).catch(console.warn);
