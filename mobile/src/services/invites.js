import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverAddress } from './serverAddress';

const KEY = 'invite';
const INVITE_PATH = /\bapp\/invite\/([\w-]{1,64})/;

export const inviteLink = (distributorUid) => `${serverAddress()}/app/invite/${distributorUid}`;

/** The distributor's uid in an invite link, or null for any other text. */
export const invitedBy = (link) => INVITE_PATH.exec(link ?? '')?.[1] ?? null;

let keeping = Promise.resolve();

/** Takes a link, or a promise of one. On disk, because a phone may close the app while its owner reads the SMS code. */
export function keepIfInvite(link) {
  keeping = Promise.resolve(link)
    .then(invitedBy)
    .then((distributorUid) => distributorUid && AsyncStorage.setItem(KEY, distributorUid))
    .catch(console.warn);
}

export const keptInvite = () => keeping.then(() => AsyncStorage.getItem(KEY));

export async function takeInvite() {
  const distributorUid = await keptInvite();
  if (distributorUid) await AsyncStorage.removeItem(KEY);
  return distributorUid;
}
