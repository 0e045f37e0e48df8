const HOST = /^\w+:\/\/(\[[^\]]+\]|[^:/]+)/;
const THIS_COMPUTER = /^(?:(?:.+\.)?localhost|127(?:\.\d+){3}|0\.0\.0\.0|\[::1\])$/i;
const THIS_NETWORK = /^(?:(?:10\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+|.+\.local)$/i;

/** From where a link can be opened: "computer", "network" or "anywhere". */
export function linkReach(link) {
  const host = HOST.exec(link)?.[1] ?? '';
  if (THIS_COMPUTER.test(host)) return 'computer';
  return THIS_NETWORK.test(host) ? 'network' : 'anywhere';
}
