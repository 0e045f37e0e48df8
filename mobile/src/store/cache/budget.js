// Android's AsyncStorage cannot read back an entry of about 2 MB, and storing adds escapes to these bytes.
const MOST_BYTES = 1_500_000;

const utf8 = new TextEncoder();
const sizes = new WeakMap();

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

/** The most recently fetched answers that fit on disk. Each is kept whole or not at all. */
export function answersWithinBudget(answers) {
  let room = MOST_BYTES;
  const kept = [];
  for (const [key, answer] of Object.entries(answers).reverse()) {
    const size = sizeOfAnswer(answer);
    if (size > room) continue;
    room -= size;
    kept.unshift([key, answer]);
  }
  return Object.fromEntries(kept);
}
