import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { MOVES, deliveryLabel, untoldSentence } from '@/screens/common/orders/orderWords';
import { useReason } from '@/screens/common/orders/useReason';
import { useMoveOrders } from '@/store/api/orders';
import { markSeen } from '@/store/seen';
import { mayMoveOrder } from '@rules/order-status';
import { roundLabel } from '../rounds/roundBook';
import { bulkQuestion, leftSentence, movedSentence, worthOf } from './bulkWords';
import { MarkedOrders } from './MarkedOrders';
import { reviewOf } from './review';

const movableTo = (orders, status) =>
  orders.filter((order) => mayMoveOrder('distributor', order.status, status));

// Counted from the live list, so that it takes in what arrived during the question, and shrinks as it is dealt with.
function whatWasLeft({ status, moved, skipped, ofAll }, matching, marksOf) {
  const stale = new Set(skipped.filter(({ code }) => code === 'stale').map(({ id }) => id));
  const left = movableTo(matching, status).filter(({ id }) => stale.has(id) || (ofAll && !moved.has(id)));
  const unchanged = left.filter((order) => !stale.has(order.id) && !marksOf(order).change);
  const large = unchanged.filter((order) => marksOf(order).large.length > 0).length;
  return leftSentence({
    changed: left.length - unchanged.length,
    large,
    arrived: unchanged.length - large,
    gone: skipped.length - stale.size,
  });
}

/**
 * Moves many orders in two taps, each at the version that was on show at the first.
 * `report` is `{ title, text }` while orders that the last move left are still in this `view`.
 */
export function useBulkMove({ matching, marksOf, loadMarks, slotIsOpen, isDue, view, round, onMoved }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const withReason = useReason();
  const [moveOrders, { isLoading, originalArgs }] = useMoveOrders();
  const [checking, setChecking] = useState(false);
  const [last, setLast] = useState(null);

  const scopeOf = ([order]) =>
    round ? `${deliveryLabel(order)} · ${roundLabel(round)}` : deliveryLabel(order);

  async function choose(status, review, unchecked) {
    const about = scopeOf(review.offered);
    const content = review.marked.length > 0 && <MarkedOrders review={review} />;
    const chosen = await confirm({
      ...bulkQuestion({ status, review, slotIsOpen, isDue, about, unchecked }),
      content,
    });
    if (chosen === review.offered) dispatch(markSeen(review.shown.map(({ order }) => order)));
    return chosen;
  }

  async function askAndSend(status, review, unchecked) {
    const needsReason = Boolean(MOVES[status].reasons);
    // Giving a reason is the second tap, unless there are marked orders to point out first.
    const asksFirst = !needsReason || review.marked.length > 0;
    const orders = asksFirst ? await choose(status, review, unchecked) : review.plain;
    if (!orders) return null;
    if (!needsReason) return moveOrders({ status, orders });

    const message = `${scopeOf(orders)} · ${worthOf(orders)}. ${untoldSentence(orders) ?? 'The shops will see your reason.'}`;
    const send = (reason) => moveOrders({ status, reason, orders });
    // The reasons come up where the question's buttons were, so after a question they only fill in the field.
    return withReason({ status, count: orders.length, message, send, ...(asksFirst && { verb: null }) });
  }

  async function marksForConfirming() {
    setChecking(true);
    const loaded = await loadMarks();
    setChecking(false);
    return loaded;
  }

  /** Moves those of a `selection` that can make the move, or else all that match. */
  async function run(status, selection) {
    const orders = movableTo(selection?.orders ?? matching, status);
    const loaded = status === 'confirmed' ? await marksForConfirming() : marksOf;
    // A new order that was ticked by hand has been looked at. "Select all" also takes those that joined out of sight.
    const review = reviewOf(orders, status, loaded ?? marksOf, {
      withNew: !selection || selection.selectedAll,
    });
    const ofAll = orders.length === movableTo(matching, status).length;
    const outcome = await askAndSend(status, review, !loaded);
    if (outcome?.error) showToast({ kind: 'error', text: outcome.error.message });
    if (!outcome?.data) return;

    const { moved, skipped } = outcome.data;
    if (moved.length > 0) showToast({ text: movedSentence(status, moved.length) });
    setLast({ view, status, moved: new Set(moved), skipped, ofAll });
    onMoved();
  }

  const text = last?.view === view && whatWasLeft(last, matching, marksOf);
  return {
    run,
    moving: (checking && 'confirmed') || (isLoading ? originalArgs.status : null),
    report: text ? { title: movedSentence(last.status, last.moved.size), text } : null,
    dismissReport: () => setLast(null),
  };
}
