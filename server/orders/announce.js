// Past this many, streams are told which dates to refetch instead of being sent every order.
export const MOST_ANNOUNCED_WHOLE = 100;

export function announceDates(tx, orders) {
  const uids = new Set(orders.flatMap((order) => [order.retailerUid, order.distributorUid]));
  const datesOf = new Map([...uids].map((uid) => [uid, new Set()]));
  for (const { retailerUid, distributorUid, deliveryDate } of orders) {
    datesOf.get(retailerUid).add(deliveryDate);
    datesOf.get(distributorUid).add(deliveryDate);
  }
  for (const [uid, dates] of datesOf) tx.emit([uid], 'orders', { dates: [...dates] });
}

/** Shows changed Orders on the streams of both their parties. */
export function announceOrders(tx, orders) {
  if (orders.length > MOST_ANNOUNCED_WHOLE) return announceDates(tx, orders);
  for (const order of orders) tx.emit([order.retailerUid, order.distributorUid], 'order', order);
}
