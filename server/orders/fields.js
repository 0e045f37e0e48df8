// An order's shape. Its columns, its JSON and the API's schema are all made from the two lists below, so a new
// field needs only a migration and an entry here.
import { DELETED_NAME } from '../../rules/deleted-account.js';
import { totalOf } from '../../rules/order-lines.js';
import { newId } from '../db/ids.js';
import { escaped, plain, verbatim } from '../db/json-text.js';
import { arrayOf, integer, nullable, object, string } from '../http/schemas.js';
import { slot, status } from './schemas.js';

/** @typedef {object} Order A property for each entry of STORED_FIELDS and PARTY_FIELDS. */

/**
 * What a new order is made from. `byUid` is whoever places it, who need not be the shop.
 * @typedef {object} OrderDraft
 * @property {string} [id]
 * @property {string} byUid
 * @property {string} retailerUid
 * @property {string} distributorUid
 * @property {string} deliveryDate
 * @property {string} slot
 * @property {OrderLine[]} lines
 * @property {?OrderLine[]} [orderedLines]
 * @property {OrderChange[]} [changes]
 * @property {string} currency
 * @property {?string} [note]
 * @property {?string} [standingOrderId]
 */

const orderLines = arrayOf(
  object({ itemId: string, name: string, unit: string, unitPrice: integer, quantity: integer }),
);

const orderChange = object({
  id: string,
  at: string,
  byUid: string,
  version: integer,
  reason: string,
  note: nullable(string),
  orderNote: nullable(object({ from: nullable(string), to: nullable(string) })),
  lines: arrayOf(
    object({ itemId: string, name: string, unit: string, from: integer, to: integer, wanted: integer }),
  ),
});

/**
 * The columns of `orders`. Each has its `schema` in the API, the way that its `json` is written (see
 * db/json-text.js), and its `initial(draft, tx)` value in a new order, which is null when left out.
 */
export const STORED_FIELDS = {
  id: { schema: string, json: plain, initial: (draft) => draft.id ?? newId() },
  retailerUid: { schema: string, json: plain, initial: (draft) => draft.retailerUid },
  distributorUid: { schema: string, json: plain, initial: (draft) => draft.distributorUid },
  deliveryDate: { schema: string, json: plain, initial: (draft) => draft.deliveryDate },
  slot: { schema: slot, json: plain, initial: (draft) => draft.slot },
  lines: { schema: orderLines, json: verbatim, initial: (draft) => draft.lines },
  orderedLines: { schema: nullable(orderLines), json: verbatim, initial: (draft) => draft.orderedLines },
  total: { schema: integer, json: verbatim, initial: (draft) => totalOf(draft.lines) },
  currency: { schema: string, json: plain, initial: (draft) => draft.currency },
  note: { schema: nullable(string), json: escaped, initial: (draft) => draft.note || null },
  status: { schema: status, json: plain, initial: () => 'pending' },
  rejectReason: { schema: nullable(string), json: escaped },
  cancelReason: { schema: nullable(string), json: escaped },
  endCause: {
    schema: {
      ...nullable(string),
      description: 'What the server ended it for: schedule, moved, holiday, disconnect, closed or mistake',
    },
    json: plain,
  },
  standingOrderId: { schema: nullable(string), json: plain, initial: (draft) => draft.standingOrderId },
  version: { schema: integer, json: verbatim, initial: () => 1 },
  history: {
    schema: arrayOf(object({ status, at: string, byUid: string })),
    json: verbatim,
    initial: ({ byUid }, { at }) => [{ status: 'pending', at, byUid }],
  },
  changes: { schema: arrayOf(orderChange), json: verbatim, initial: (draft) => draft.changes ?? [] },
  createdAt: { schema: string, json: plain, initial: (_, { at }) => at },
  updatedAt: { schema: string, json: plain, initial: (_, { at }) => at },
};

/**
 * Read `from` the parties' rows each time, so that a deleted account's details remain nowhere.
 * One that `isPrivate` is null once the two have parted.
 */
export const PARTY_FIELDS = {
  retailerName: { schema: string, json: escaped, from: 'retailer.businessName', whenNull: DELETED_NAME },
  retailerArea: { schema: nullable(string), json: escaped, from: 'retailer.area' },
  retailerPhone: { schema: nullable(string), json: plain, from: 'retailer.phone', isPrivate: true },
  distributorName: {
    schema: string,
    json: escaped,
    from: 'distributor.businessName',
    whenNull: DELETED_NAME,
  },
  distributorPhone: { schema: nullable(string), json: plain, from: 'distributor.phone', isPrivate: true },
};

export const ORDER_FIELDS = { ...STORED_FIELDS, ...PARTY_FIELDS };

export const orderSchema = object(
  Object.fromEntries(Object.entries(ORDER_FIELDS).map(([name, { schema }]) => [name, schema])),
);

const storedFields = Object.entries(STORED_FIELDS);
const partyFieldNames = Object.keys(PARTY_FIELDS);

// Copying a template is much quicker than growing each order field by field.
const BLANK_ORDER = Object.fromEntries(Object.keys(STORED_FIELDS).map((name) => [name, null]));

/** A pending order from an OrderDraft, without its PARTY_FIELDS. */
export function newOrder(tx, draft) {
  if (!draft.byUid) throw new Error('An order must say who placed it');
  const order = { ...BLANK_ORDER };
  for (const [name, { initial }] of storedFields) order[name] = initial?.(draft, tx) ?? null;
  return order;
}

/** Completes a new order with the PARTY_FIELDS in `parties`, which saves reading it back. */
export function addParties(order, parties) {
  for (const name of partyFieldNames) order[name] = parties[name];
  return order;
}
