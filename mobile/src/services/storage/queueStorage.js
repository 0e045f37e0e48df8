// One key per account and entry, each write awaited: nothing is sent before it is safe on disk.
import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT = 2;
const FOLDER = 'queue/';

const keyOf = (uid, id) => `${FOLDER}${uid}/${id}`;

const keysOf = async (uid) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(uid ? keyOf(uid, '') : FOLDER));

/** Format 1 is that of releases up to 1.1.0. */
function fromFormat1({ doubtful, accepted, ...entry }) {
  const { kind, order, request } = entry;
  const body = kind === 'order' ? { ...request.body, seenDelivered: [] } : request.body;
  const details = { version: (body.version ?? 0) + 1, currency: order?.currency, repriced: [], renamed: [] };
  return {
    ...entry,
    ...(order && { subject: `order ${order.distributorUid} ${order.deliveryDate} ${order.slot}` }),
    ...(accepted && { accepted: { ...accepted, ...details, repeatUnchanged: false } }),
    request: { ...request, body },
    revision: 1,
    unanswered: doubtful ? 1 : 0,
  };
}

// What cannot be read stays on disk, and never holds up the other entries.
function parse(text) {
  try {
    const { format, entry } = JSON.parse(text);
    if (format === 1) return fromFormat1(entry);
    return format === FORMAT && entry.request ? entry : null;
  } catch {
    return null;
  }
}

export const isQueueKey = (key) => key.startsWith(FOLDER);

export const readEntry = async (uid, id) => parse(await AsyncStorage.getItem(keyOf(uid, id)));

/** An account's entries, or with no `uid` those of every account. */
export async function readEntries(uid) {
  const stored = await AsyncStorage.multiGet(await keysOf(uid));
  return stored.map(([, text]) => parse(text)).filter(Boolean);
}

export const writeEntry = (uid, entry) =>
  AsyncStorage.setItem(keyOf(uid, entry.id), JSON.stringify({ format: FORMAT, entry }));

export const removeEntry = (uid, id) => AsyncStorage.removeItem(keyOf(uid, id));

export async function removeEntries(uid) {
  await Promise.all((await keysOf(uid)).map((key) => AsyncStorage.removeItem(key)));
}
