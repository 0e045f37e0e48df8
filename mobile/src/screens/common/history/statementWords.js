import { money, wholeNumber } from '@/services/deviceFormat';
import { amountLabel } from '@rules/order-lines';
import { sumOf } from '@rules/sums';
import { countOf } from '@rules/text';
import { rangeLabel } from './ranges';

// More would not fit in a chat's message.
const MOST_PARTIES_IN_TEXT = 300;

export const amountOf = ({ amount, currency }) => money(amount, currency);

const grouped = (label) => label.replace(/\d+/, (digits) => wholeNumber(Number(digits)));

export const quantityOf = ({ quantity, unit }) => grouped(amountLabel(quantity, unit));

export const ordersLabel = (count) => grouped(countOf(count, 'order'));

export const ordersIn = ({ totals }) => sumOf(totals, (total) => total.orders);

export const stillOpenSentence = (count) =>
  count === 1
    ? '1 earlier order is still open and is not counted.'
    : `${count} earlier orders are still open and are not counted.`;

/** Whose item it is, where a shop's statement spans distributors that may use the same names. */
export const sellerOf = ({ distributorUid }, { parties }) =>
  parties.length > 1 ? parties.find(({ uid }) => uid === distributorUid)?.name : undefined;

function itemLine(item, statement) {
  const seller = sellerOf(item, statement);
  const name = seller ? `${item.name} (${seller})` : item.name;
  return `${name}: ${quantityOf(item)}, ${amountOf(item)}`;
}

const ordersLine = (name, row) => `${name}: ${ordersLabel(row.orders)}, ${amountOf(row)}`;

function partyLines(parties) {
  const lines = parties.slice(0, MOST_PARTIES_IN_TEXT).map((party) => ordersLine(party.name, party));
  const unnamed = parties.length - lines.length;
  return unnamed > 0 ? [...lines, `The total includes ${unnamed} more, listed in the spreadsheet.`] : lines;
}

/** A Statement as a message. `partyName` is null when it is for everyone. */
export function statementText(statement, { ownName, partyName, range }) {
  const { totals, items, parties, stillOpen } = statement;
  return [
    [partyName ? `${ownName} · ${partyName}` : ownName, rangeLabel(range)],
    items.map((item) => itemLine(item, statement)),
    partyName ? [] : partyLines(parties),
    totals.map((total) => ordersLine('Delivered', total)),
    stillOpen > 0 ? [stillOpenSentence(stillOpen)] : [],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
