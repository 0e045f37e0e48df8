// A question is not a virtualised list, so it shows only so many orders.
export const MOST_CHECKED = 50;
const MOST_NEW = 3;

/**
 * The orders of a move, sorted out for its question. `marked` and `shown` hold `{ order, ...Marks }`.
 * @typedef {object} Review
 * @property {object[]} plain Orders with nothing to point out.
 * @property {object[]} marked The others.
 * @property {object[]} shown Those of them that the question shows.
 * @property {object[]} offered The most that the question may move. No change is confirmed that it does not show.
 */

/** @returns {Review} */
export function reviewOf(orders, status, marksOf, { withNew }) {
  const isConfirming = status === 'confirmed';
  const [changed, large, arrived, plain] = [[], [], [], []];
  for (const order of orders) {
    const marks = { order, ...marksOf(order) };
    if (marks.change) changed.push(marks);
    else if (isConfirming && marks.large.length > 0) large.push(marks);
    else if (withNew && marks.isNew) arrived.push(marks);
    else plain.push(order);
  }

  const toCheck = [...changed, ...large];
  const checked = toCheck.slice(0, MOST_CHECKED);
  const movable = [...(isConfirming ? checked : toCheck), ...arrived];
  return {
    plain,
    marked: [...toCheck, ...arrived],
    shown: [...checked, ...arrived.slice(0, MOST_NEW)],
    offered: [...plain, ...movable.map(({ order }) => order)],
  };
}
