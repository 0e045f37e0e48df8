import { DAY_MS } from './dates.js';

/**
 * A shop's link with a distributor. A pair has one, which every later request uses again.
 * @typedef {object} Connection
 * @property {string} id
 * @property {string} retailerUid
 * @property {string} distributorUid
 * @property {'pending' | 'accepted' | 'rejected' | 'disconnected'} status
 * @property {string} requestedAt
 * @property {?string} decidedAt
 * @property {boolean} withdrawn It is disconnected because the shop took its request back.
 * @property {boolean} listed The shop has no account: see listed-shops.js.
 * @property {string} retailerName
 * @property {?string} retailerArea
 * @property {?string} retailerPhone Shown while pending or accepted.
 * @property {string} distributorName
 * @property {?string} distributorArea
 * @property {?string} distributorPhone Shown while accepted.
 * @property {boolean} distributorDeleted
 * @property {string} currency The distributor's.
 * @property {?string} [round] Only the distributor is shown this and `stop`. The server keeps both in `place` until then.
 * @property {?number} [stop]
 * @property {?{ id: string, businessName: string, by: 'phone' | 'name' }} [listedMatch] The listed shop that a
 *   waiting request may be.
 * @property {string[]} [joinedFrom] The uids that the shop had as a listed one.
 */

export const ROLES = ['retailer', 'distributor'];

export const CONNECTION_STATUSES = ['pending', 'accepted', 'rejected', 'disconnected'];

export const REQUESTS_PER_DAY = 5;

const MOVES = {
  retailer: { pending: ['disconnected'], accepted: ['disconnected'] },
  distributor: { pending: ['accepted', 'rejected'], accepted: ['disconnected'], rejected: ['accepted'] },
};

/** Until this instant (milliseconds) a rejection can be taken back, and the shop cannot ask again. */
export const rejectionEndsAt = (connection) => Date.parse(connection.decidedAt) + DAY_MS;

export function mayMoveConnection(role, connection, to, now) {
  if (connection.status === 'rejected' && now >= rejectionEndsAt(connection)) return false;
  return MOVES[role][connection.status]?.includes(to) ?? false;
}

/** The error code that a new request would meet, or null when the shop may ask. */
export function requestObstacle(connection, now) {
  if (connection?.status === 'pending' || connection?.status === 'accepted') return 'already_requested';
  if (connection?.status === 'rejected' && now < rejectionEndsAt(connection)) return 'too_soon';
  return null;
}
