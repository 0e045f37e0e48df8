const listeners = new Set();
let state = { isConnected: true, isInternetReachable: true };

/** For tests: gives the phone a network, or takes it away. */
export function setConnected(isConnected) {
  state = { isConnected, isInternetReachable: isConnected };
  listeners.forEach((listener) => listener(state));
}

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
