import { money } from '@/services/deviceFormat';
import { formatPhone } from '@rules/contact';
import { supplyRows } from '@rules/order-changes';
import { amountLabel } from '@rules/order-lines';
import { sumOf } from '@rules/sums';
import { countOf } from '@rules/text';

/**
 * What a driver is given, in words. A line is `{ name, amount, remark }`.
 * @typedef {object} RoundSheet
 * @property {string} title
 * @property {string[]} details
 * @property {{ title: string, area: ?string, phone: ?string, state: ?string, lines: object[], note: ?string, total: string }[]} stops
 * @property {object[]} load
 */

const STATES = { pending: 'Not confirmed', delivered: 'Already delivered' };

/** One sum for each currency, in case it was changed between two orders. */
export function worthOfAll(orders) {
  const currencies = [...new Set(orders.map((order) => order.currency))];
  const sumIn = (currency) => sumOf(orders, (order) => (order.currency === currency ? order.total : 0));
  return currencies.map((currency) => money(sumIn(currency), currency)).join(' + ');
}

const lineOf = ({ name, unit, quantity, remark }) => ({ name, amount: amountLabel(quantity, unit), remark });

const stopOf = (order, number) => ({
  title: Number.isInteger(number) ? `${number}. ${order.retailerName}` : order.retailerName,
  area: order.retailerArea,
  phone: formatPhone(order.retailerPhone),
  state: STATES[order.status],
  lines: supplyRows(order).map((row) =>
    lineOf({ ...row, remark: row.quantity < row.wanted ? `${row.wanted} ordered` : null }),
  ),
  note: order.note,
  total: money(order.total, order.currency),
});

/** @returns {RoundSheet} */
export const sheetOf = ({ title, about, orders, numberOf, load }) => ({
  title,
  details: [...about, `${countOf(orders.length, 'stop')} · ${worthOfAll(orders)}`],
  stops: orders.map((order) => stopOf(order, numberOf(order))),
  load: load.map(lineOf),
});

const lineText = ({ name, amount, remark }) =>
  remark ? `${name}: ${amount} (${remark})` : `${name}: ${amount}`;

// A name or a note of several lines could otherwise pass for a stop or a quantity.
const onOneLine = (text) => text.replace(/[\n\r\u2028\u2029]+/g, ' ');

/** Plain text for a chat, whose type is not fixed in width: short lines, and no columns. */
export function sheetText({ title, details, stops, load }) {
  const stopLines = (stop) => [
    stop.state ? `${stop.title} (${stop.state})` : stop.title,
    [stop.area, stop.phone].filter(Boolean).join(' · '),
    ...stop.lines.map((line) => `• ${lineText(line)}`),
    stop.note && `Note: ${stop.note}`,
    `Amount: ${stop.total}`,
  ];
  return [
    [title, ...details],
    ['Load', ...load.map((line) => `• ${lineText(line)}`)],
    ...stops.map(stopLines),
  ]
    .map((lines) => lines.filter(Boolean).map(onOneLine).join('\n'))
    .join('\n\n');
}
