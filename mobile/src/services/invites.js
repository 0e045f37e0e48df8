import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverAddress } from './serverAddress';

const KEY = 'invite';
const INVITE_PATH = /\bapp\/invite\/([\w-]{1,64})/;

export const inviteLink = (distributorUid) => `${serverAddress()}/app/invite/${distributorUid}`;

/** The distributor's uid in an invite link, or null for any other text. */
export const invitedBy = (link) => INVITE_PATH.exec(link ?? '')?.[1] ?? null;

// On disk, because a phone may close the app while its owner reads the SMS code.
export const keepInvite = (distributorUid) => AsyncStorage.setItem(KEY, distributorUid);

export const keptInvite = () => AsyncStorage.getItem(KEY);

export async function takeInvite() {
  const distributorUid = await keptInvite();
  if (distributorUid) await AsyncStorage.removeItem(KEY);
  return distributorUid;
}
