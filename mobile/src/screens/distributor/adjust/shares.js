// One item's shortage, shared among a slot's orders.
import { mayAdjust, shareOut } from '@rules/adjustments';
import { supplyRows } from '@rules/order-changes';
import { isOpenOrder } from '@rules/order-status';
import { sumOf } from '@rules/sums';
import { byShopName } from '../orders/filters';

/** @typedef {{ id: string, order: object, row: import('@rules/order-changes').SupplyRow }} Claim */

/**
 * The Claims on an item, the largest first, and how many `delivered` orders are left out of them. Those have had
 * their goods, so they take part only when no order is open. Units are never mixed: without one, the first order's counts.
 */
export function claimsOn(orders, { itemId, unit }, today) {
  const holding = orders
    .filter((order) => mayAdjust(order, today))
    .flatMap((order) =>
      supplyRows(order)
        .filter((row) => row.itemId === itemId)
        .map((row) => ({ id: order.id, order, row })),
    );
  const all = holding.filter(({ row }) => row.unit === (unit ?? holding[0].row.unit));
  const open = all.filter(({ order }) => isOpenOrder(order));
  const claims = open.length > 0 ? open : all;
  claims.sort((a, b) => b.row.wanted - a.row.wanted || byShopName(a.order, b.order));
  return { claims, delivered: all.length - claims.length };
}

/** What was wanted comes first. An extra, such as milk given in place of another, stays as far as the rest reaches. */
function fairShares(rows, available) {
  const shares = shareOut(
    available,
    rows.map((row) => row.wanted),
  );
  const extras = shareOut(
    available - sumOf(shares, (share) => share),
    rows.map((row) => Math.max(row.quantity - row.wanted, 0)),
  );
  return shares.map((share, place) => share + extras[place]);
}

/**
 * Each Claim with its `share`, a value of Typed: the one in `own`, or else its part of what is `available`.
 * Until that is known, it is what the order supplies now.
 */
export function withShares(claims, available, own) {
  const rows = claims.map(({ row }) => row);
  const fair = available === undefined ? rows.map((row) => row.quantity) : fairShares(rows, available);
  return claims.map((claim, place) => ({ ...claim, share: own[claim.id] ?? { quantity: fair[place] } }));
}

/**
 * After the `sent` Claims went, of which some were `skipped`: the Claims that have not had their share, as they are `now`.
 * Those are the skipped, and any that arrived or changed without being sent.
 */
export function claimsLeft({ sent, adjusted, skipped }, now) {
  const versions = new Map(sent.map(({ id, order }) => [id, order.version]));
  const [done, refused] = [adjusted, skipped.map(({ id }) => id)].map((ids) => new Set(ids));
  return now.filter(
    ({ id, order }) => refused.has(id) || (!done.has(id) && versions.get(id) !== order.version),
  );
}
