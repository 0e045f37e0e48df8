// Does nothing: a browser has only a full vibration, which is too strong for a tap.
export function tick() {}
