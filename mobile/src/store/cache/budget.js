// Android's AsyncStorage cannot read back an entry of about 2 MB, and storing adds escapes to these bytes.
const MOST_BYTES = 1_500_000;

const sizes = new WeakMap();

function sizeOf(answer) {
  if (!sizes.has(answer)) sizes.set(answer, new TextEncoder().encode(JSON.stringify(answer)).length);
  return sizes.get(answer);
}

/** The most recently fetched answers that fit on disk. Each is kept whole or not at all. */
export function answersWithinBudget(answers) {
  let room = MOST_BYTES;
  const kept = [];
  for (const [key, answer] of Object.entries(answers).reverse()) {
    if (sizeOf(answer) > room) continue;
    room -= sizeOf(answer);
    kept.unshift([key, answer]);
  }
  return Object.fromEntries(kept);
}
