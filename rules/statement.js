// Delivered orders added up. Currencies and units are never added together.

/**
 * Amounts are in minor units.
 * @typedef {object} Statement
 * @property {{ currency: string, orders: number, amount: number }[]} totals
 * @property {StatementItem[]} items
 * @property {{ uid: string, name: string, area: ?string, currency: string, orders: number, amount: number }[]} parties
 * @property {number} stillOpen Orders of past dates that are pending or confirmed, and so left out.
 */

/**
 * @typedef {object} StatementItem
 * @property {string} itemId
 * @property {string} distributorUid
 * @property {string} name The one that it was last delivered under.
 * @property {string} unit
 * @property {string} currency
 * @property {number} quantity
 * @property {number} amount
 */

/** "statement-from-2027-01-01-to-2027-01-31.csv". Either end may be open. */
export const statementFileName = ({ from, to }) =>
  `statement${from ? `-from-${from}` : ''}${to ? `-to-${to}` : ''}.csv`;
