import { pack, unpack } from './packing';

// Android's AsyncStorage cannot read back an entry of about 2 MB, and storing adds escapes to these bytes.
const MOST_BYTES = 1_500_000;
// Packing takes time. A smaller answer leaves room for others as it is, and a larger one would not fit even so.
const PACKED_BETWEEN = [MOST_BYTES - 200_000, MOST_BYTES * 4];

const utf8 = new TextEncoder();
const sizes = new WeakMap();
const packedForms = new WeakMap();

function sizeOf(part) {
  if (!sizes.has(part)) sizes.set(part, utf8.encode(JSON.stringify(part)).length);
  return sizes.get(part);
}

// A list is measured row by row, so that one order's arrival does not cost the writing out of thousands.
function sizeOfAnswer(answer) {
  const { data, ...about } = answer;
  return Array.isArray(data)
    ? data.reduce((sum, row) => sum + sizeOf(row) + 1, sizeOf(about))
    : sizeOf(answer);
}

function storedForm(answer) {
  const size = sizeOfAnswer(answer);
  if (size < PACKED_BETWEEN[0] || size > PACKED_BETWEEN[1]) return { stored: answer, size };
  if (!packedForms.has(answer)) packedForms.set(answer, { packed: pack(answer) });
  const stored = packedForms.get(answer);
  return { stored, size: sizeOf(stored) };
}

/** The most recently fetched answers that fit on disk. Each is kept whole or not at all. */
export function answersWithinBudget(answers) {
  let room = MOST_BYTES;
  const kept = [];
  for (const [key, answer] of Object.entries(answers).reverse()) {
    const { stored, size } = storedForm(answer);
    if (size > room) continue;
    room -= size;
    kept.unshift([key, stored]);
  }
  return Object.fromEntries(kept);
}

/** The reverse of `answersWithinBudget`. */
export const answersFromDisk = (stored) =>
  Object.fromEntries(
    Object.entries(stored).map(([key, answer]) => [key, answer.packed ? unpack(answer.packed) : answer]),
  );
