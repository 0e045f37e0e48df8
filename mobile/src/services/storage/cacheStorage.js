// One key for each answer, `cache/<account>/<answer>`, so that a change rewrites only the answers that it touches.
import AsyncStorage from '@react-native-async-storage/async-storage';

const FOLDER = 'cache/';
// Where releases up to 1.1.0 kept the whole cache.
const FORMER_KEY = 'persist:cache';
// Those of its queries that ordering and delivering need. Their answers have only gained fields since.
const FORMER_QUERIES = [
  'connections',
  'calendar',
  'items',
  'standingOrders',
  'upcomingOrders',
  'recentOrders',
  'dayOrders',
  'summary',
];

// Android's AsyncStorage holds 6 MB and a browser's about 5 MB. The rest is left for the queue and the drafts.
const MOST_BYTES = 4_000_000;
// Android cannot read back a row of 2 MB, and a character takes up to three bytes.
// A longer answer runs on under `<its key>+`, `<its key>++` and so on.
const ROW_LENGTH = 600_000;

const utf8 = new TextEncoder();
const sizes = new WeakMap();
/** The keys that each answer was last written under, or read from. */
const storedUnder = new WeakMap();

const folderOf = (uid) => `${FOLDER}${uid}/`;

function rowsOf(key, text) {
  if (text.length <= ROW_LENGTH) return [[key, text]];
  // The two halves of an emoji must stay in one row.
  const end = text.codePointAt(ROW_LENGTH - 1) > 0xffff ? ROW_LENGTH - 1 : ROW_LENGTH;
  return [[key, text.slice(0, end)], ...rowsOf(`${key}+`, text.slice(end))];
}

const keysFrom = (key, rows) => (rows.has(key) ? [key, ...keysFrom(`${key}+`, rows)] : []);

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The answers that 1.1.0 kept for this account, so that a shop can order although it has had no signal since the
 * upgrade. A day of thousands of orders was packed, name and all, and is fetched again.
 */
async function readFormerAnswers(uid) {
  const former = parse(await AsyncStorage.getItem(FORMER_KEY));
  if (!uid || !former || parse(former.ownerUid) !== uid) return {};
  const kept = Object.entries(parse(former.answers) ?? {}).filter(([, answer]) =>
    FORMER_QUERIES.includes(answer.endpointName),
  );
  // There were no holidays then, and nothing is offered until they are known.
  return { 'holidays null': { endpointName: 'holidays', data: [] }, ...Object.fromEntries(kept) };
}

/** An account's answers by key, oldest first. One that cannot be read is left out. */
export async function readAnswers(uid) {
  const folder = folderOf(uid);
  const allKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(folder));
  if (allKeys.length === 0) return readFormerAnswers(uid);
  const rows = new Map(await AsyncStorage.multiGet(allKeys));
  const found = [];
  for (const key of allKeys.filter((each) => !each.endsWith('+'))) {
    const keys = keysFrom(key, rows);
    const stored = parse(keys.map((each) => rows.get(each)).join(''));
    if (!stored) continue;
    storedUnder.set(stored.answer, keys);
    found.push({ name: key.slice(folder.length), ...stored });
  }
  found.sort((a, b) => a.storedAt - b.storedAt);
  return Object.fromEntries(found.map(({ name, answer }) => [name, answer]));
}

/** Makes these the only answers on disk. `answers` is a Map by key, and those that come first get room first. */
export async function writeAnswers(uid, answers) {
  const onDisk = new Set(await AsyncStorage.getAllKeys());
  const keptKeys = new Set();
  const changed = new Map();
  let room = MOST_BYTES;

  for (const [name, answer] of answers) {
    let text;
    const serialized = () => (text ??= JSON.stringify({ storedAt: Date.now(), answer }));
    if (!sizes.has(answer)) sizes.set(answer, utf8.encode(serialized()).length);
    if (sizes.get(answer) > room) continue;
    room -= sizes.get(answer);

    if (storedUnder.get(answer)?.every((key) => onDisk.has(key))) {
      for (const key of storedUnder.get(answer)) keptKeys.add(key);
    } else {
      changed.set(answer, rowsOf(folderOf(uid) + name, serialized()));
      for (const [key] of changed.get(answer)) keptKeys.add(key);
    }
  }

  const isStale = (key) => key === FORMER_KEY || (key.startsWith(FOLDER) && !keptKeys.has(key));
  const stale = [...onDisk].filter(isStale);
  if (stale.length > 0) await AsyncStorage.multiRemove(stale);
  if (changed.size > 0) await AsyncStorage.multiSet([...changed.values()].flat());
  for (const [answer, rows] of changed) {
    storedUnder.set(
      answer,
      rows.map(([key]) => key),
    );
  }
}
