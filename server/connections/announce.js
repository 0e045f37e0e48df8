import { sendAll } from '../push/send.js';
import { aboutConnection } from '../push/topics.js';
import { OTHER_ROLE } from './queries.js';

const ENDED = 'Pending orders are cancelled and standing orders are paused.';

const MESSAGES = {
  requested: (name) => ({ title: 'New request', body: `${name} wants to order from you.` }),
  accepted: (name) => ({ title: 'Request accepted', body: `You can now order from ${name}.` }),
  joined: (name) => ({
    title: 'Your orders are in the app',
    body: `${name} moved the orders that they kept for you into your account. Check what is coming before you order.`,
    quiet: true,
    stored: true,
  }),
  rejected: (name) => ({
    title: 'Request rejected',
    body: `${name} rejected your request. You can ask again in 24 hours.`,
  }),
  withdrawn: (name) => ({ title: 'Request withdrawn', body: `${name} withdrew their request.`, quiet: true }),
  disconnected: (name) => ({ title: 'Disconnected', body: `${name} disconnected. ${ENDED}`, stored: true }),
  deleted: () => ({
    title: 'An account was deleted',
    body: 'A business that you were connected with deleted its account. Standing orders with it have ended.',
    stored: true,
  }),
  deletedUnanswered: () => ({
    title: 'Your request has ended',
    body: 'A distributor that you had asked deleted its account before answering.',
    stored: true,
  }),
};

export function emitChange(tx, { id, retailerUid, distributorUid }) {
  tx.emit([retailerUid, distributorUid], 'connection', { id });
}

/** Tells the other party of each connection what the one with `byRole` did, one of MESSAGES. */
export function pushChange(tx, connections, byRole, what) {
  const pushFor = (connection) => {
    const name = connection[`${byRole}Name`];
    return {
      uid: connection[`${OTHER_ROLE[byRole]}Uid`],
      target: { type: 'connection', id: connection.id },
      from: name && { uid: connection[`${byRole}Uid`], name },
      about: aboutConnection(connection),
      ...MESSAGES[what](name),
    };
  };
  return sendAll(tx, connections.map(pushFor));
}
