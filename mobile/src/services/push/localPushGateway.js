import { onPushLink } from './pushLinks';

/**
 * The PushGateway where the system delivers no pushes, as in a browser on plain HTTP. It has no device token to offer,
 * keeps in memory what it is sent, and `open` plays the user's tap.
 */
export function createLocalPushGateway() {
  const handlers = new Set();
  const gateway = {
    deviceToken: null,
    sent: [],
    send: (push) => void gateway.sent.push(push),
    open: (push) => handlers.forEach((handler) => handler(push)),

    onDeviceToken: () => () => {},
    register: async (deviceToken) => void (gateway.deviceToken = deviceToken),
    unregister: async () => void (gateway.deviceToken = null),
    clear: () => void gateway.sent.splice(0),
    forget: () => gateway.clear(),
    onOpen(handler) {
      handlers.add(handler);
      const stopLinks = onPushLink(handler);
      return () => {
        handlers.delete(handler);
        stopLinks();
      };
    },
  };
  return gateway;
}
