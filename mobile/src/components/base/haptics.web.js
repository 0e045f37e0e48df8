// A browser can only buzz, which is too much for a tap.
export function tick() {}
