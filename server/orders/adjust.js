// A distributor changes what any number of orders supply, in one transaction.
import { adjustedLines, adjustmentReason, mayAdjust, statusAfterAdjusting } from '../../rules/adjustments.js';
import { mayChangeAgain } from '../../rules/order-changes.js';
import { indexItems } from '../../rules/order-lines.js';
import { isCountedOrder, statusFields } from '../../rules/order-status.js';
import { lockSelf } from '../accounts/users.js';
import { invalid } from '../base/refusals.js';
import { calendarOf } from '../calendar/calendar.js';
import { newId } from '../db/ids.js';
import { lockItems, markOrdered } from '../items/queries.js';
import { sendAll } from '../push/send.js';
import { announceOrders } from './announce.js';
import { CHANGED_FIELDS, withChange } from './changes.js';
import { itemIdsOf } from './insert.js';
import { isPartyTo } from './moves.js';
import { adjustedPush } from './pushes.js';
import { lockOrders } from './queries.js';
import { updateOrders } from './write-queries.js';

const CLOSING_FIELDS = ['status', 'rejectReason', 'cancelReason', 'history'];

const hasRepeats = (things, field) => new Set(things.map((thing) => thing[field])).size < things.length;

/** Throws unless the request says just one thing about each order and item. */
export function checkAdjustment({ orders }) {
  if (hasRepeats(orders, 'id')) throw invalid('orders', 'An order is listed twice');
  if (orders.some(({ lines }) => hasRepeats(lines, 'itemId'))) {
    throw invalid('orders', 'An item is listed twice');
  }
}

function obstacleTo(order, version, caller, today) {
  if (!isPartyTo(order, caller)) return 'not_found';
  if (!isCountedOrder(order)) return 'bad_transition';
  if (!mayAdjust(order, today)) return 'too_late';
  if (order.version !== version) return 'stale';
  return mayChangeAgain(order, caller.uid) ? null : 'too_many_changes';
}

/** An open order that is left with nothing is closed, within the same version. */
function closedIfEmptied(order, cause) {
  const status = statusAfterAdjusting(order, order.lines);
  if (status === order.status) return order;
  const history = [...order.history, { status, at: cause.at, byUid: cause.byUid }];
  return { ...order, ...statusFields(status, adjustmentReason(cause)), history };
}

async function storeAdjusted(tx, orders, { catalogue, today }) {
  if (orders.length === 0) return;
  const closed = orders.filter((order) => !isCountedOrder(order));
  await markOrdered(
    tx,
    itemIdsOf(orders).filter((id) => !catalogue.get(id)?.everOrdered),
  );
  await updateOrders(tx, orders.filter(isCountedOrder), CHANGED_FIELDS);
  if (closed.length > 0) await updateOrders(tx, closed, [...CHANGED_FIELDS, ...CLOSING_FIELDS]);
  announceOrders(tx, orders);
  await sendAll(
    tx,
    orders.map((order) => adjustedPush(order, today)),
  );
}

/**
 * Gives each of the caller's `orders` (`{ id, version, lines }`) its new lines: `{ adjusted: [id], skipped }`.
 * One that supplies those lines already counts as adjusted, and stays as it is.
 */
export async function adjustOrders(tx, caller, { reason, note, orders: requests }) {
  const { today } = calendarOf(await lockSelf(tx, caller, 'share'), tx.now);
  const items = await lockItems(tx, itemIdsOf(requests));
  const catalogue = indexItems(items.filter((item) => item.distributorUid === caller.uid));
  const found = await lockOrders(tx, { ids: requests.map(({ id }) => id) });
  const foundById = new Map(found.map((order) => [order.id, order]));
  const cause = { id: newId(), at: tx.at, byUid: caller.uid, reason, note: note || null };

  const answer = { adjusted: [], skipped: [] };
  const changed = [];
  for (const { id, version, lines } of requests) {
    const order = foundById.get(id);
    const obstacle = obstacleTo(order, version, caller, today);
    const supply = obstacle ? null : adjustedLines(order, lines, reason, catalogue);
    if (obstacle || supply.unavailable.length > 0) {
      answer.skipped.push({ id, code: obstacle ?? 'item_unavailable' });
      continue;
    }
    answer.adjusted.push(id);
    const adjusted = withChange(order, supply, cause);
    if (adjusted !== order) changed.push(closedIfEmptied(adjusted, cause));
  }
  await storeAdjusted(tx, changed, { catalogue, today });
  return answer;
}
