// A long list repeats the same keys, ids and names in every row. Packed, each is written once, in `words`.
// A text becomes its place there, a number becomes text, and an object becomes the place of its keys and its values.
const LIST = -1;

export function pack(data) {
  const places = new Map();

  function placeOf(word) {
    return places.get(word) ?? places.set(word, places.size).size - 1;
  }

  function packed(value) {
    if (typeof value === 'string') return placeOf(value);
    if (typeof value === 'number') return String(value);
    if (typeof value !== 'object' || value === null) return value;
    const parts = [Array.isArray(value) ? LIST : placeOf(Object.keys(value).join())];
    for (const part of Object.values(value)) parts.push(packed(part));
    return parts;
  }

  const tree = packed(data);
  return { tree, words: [...places.keys()] };
}

export function unpack({ tree, words }) {
  function unpacked(value) {
    if (typeof value === 'number') return words[value];
    if (typeof value === 'string') return Number(value);
    if (!Array.isArray(value)) return value;
    const values = value.slice(1).map(unpacked);
    if (value[0] === LIST) return values;
    const keys = words[value[0]].split(',');
    return Object.fromEntries(values.map((each, place) => [keys[place], each]));
  }
  return unpacked(tree);
}
