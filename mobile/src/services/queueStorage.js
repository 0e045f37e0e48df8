// One key per account and entry, each write awaited: nothing is sent before it is safe on disk.
import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT = 1;
const FOLDER = 'queue/';

const keyOf = (uid, id) => `${FOLDER}${uid}/${id}`;

const keysOf = async (uid) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(uid, '')));

// What cannot be read stays on disk, and never holds up the other entries.
function parse(text) {
  try {
    const { format, entry } = JSON.parse(text);
    return format === FORMAT && entry.request ? entry : null;
  } catch {
    return null;
  }
}

export const isQueueKey = (key) => key.startsWith(FOLDER);

export const readEntry = async (uid, id) => parse(await AsyncStorage.getItem(keyOf(uid, id)));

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
