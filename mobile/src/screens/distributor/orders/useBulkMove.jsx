import { useState } from 'react';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { MOVES, deliveryLabel } from '@/screens/common/orders/orderWords';
import { TapShield } from '@/screens/common/orders/TapShield';
import { useReason } from '@/screens/common/orders/useReason';
import { useMoveOrders } from '@/store/api/orders';
import { mayMoveOrder } from '@rules/order-status';
import { bulkQuestion, leftSentence, movedSentence, worthOf } from './bulkWords';
import { UnseenOrders } from './UnseenOrders';

const movableTo = (orders, status) =>
  orders.filter((order) => mayMoveOrder('distributor', order.status, status));

// Counted from the live list, so that it takes in what arrived during the question, and shrinks as it is dealt with.
function whatWasLeft({ status, moved, skipped, ofAll }, matching, changeKindOf) {
  const stale = new Set(skipped.filter(({ code }) => code === 'stale').map(({ id }) => id));
  const left = movableTo(matching, status).filter(({ id }) => stale.has(id) || (ofAll && !moved.has(id)));
  const changed = left.filter((order) => stale.has(order.id) || changeKindOf(order) === 'edited').length;
  return leftSentence({ changed, arrived: left.length - changed, gone: skipped.length - stale.size });
}

/**
 * Moves many orders in two taps, each at the version that was on show at the first.
 * `report` is `{ title, text }` while orders that the last move left are still in this `view`.
 */
export function useBulkMove({ matching, changeKindOf, slotIsOpen, isDue, view, onMoved }) {
  const confirm = useConfirm();
  const withReason = useReason();
  const [moveOrders, { isLoading, originalArgs }] = useMoveOrders();
  const [last, setLast] = useState(null);

  function choose(status, orders, unseen) {
    const content = (
      <>
        {unseen.length > 0 ? <UnseenOrders orders={unseen} /> : null}
        <TapShield />
      </>
    );
    const about = deliveryLabel(orders[0]);
    return confirm({ ...bulkQuestion({ status, orders, unseen, slotIsOpen, isDue, about }), content });
  }

  async function askAndSend(status, offered, unseen) {
    const needsReason = Boolean(MOVES[status].reasons);
    // Giving a reason is the second tap, unless there are unseen orders to point out first.
    const orders = needsReason && unseen.length === 0 ? offered : await choose(status, offered, unseen);
    if (!orders) return null;
    if (!needsReason) return moveOrders({ status, orders });

    const message = `${deliveryLabel(orders[0])} · ${worthOf(orders)}. The shops will see your reason.`;
    const send = (reason) => moveOrders({ status, reason, orders });
    return withReason({ status, count: orders.length, message, send });
  }

  /** Moves those of a `selection` that can make the move, or else all that match. */
  async function run(status, selection) {
    const orders = movableTo(selection?.orders ?? matching, status);
    // Orders ticked one by one have been looked at. "Select all" also takes those that joined out of sight.
    const unseen = !selection || selection.selectedAll ? orders.filter(changeKindOf) : [];
    const ofAll = orders.length === movableTo(matching, status).length;
    const outcome = await askAndSend(status, orders, unseen);
    if (outcome?.error) showToast({ kind: 'error', text: outcome.error.message });
    if (!outcome?.data) return;

    const { moved, skipped } = outcome.data;
    if (moved.length > 0) showToast({ text: movedSentence(status, moved.length) });
    setLast({ view, status, moved: new Set(moved), skipped, ofAll });
    onMoved();
  }

  const text = last?.view === view && whatWasLeft(last, matching, changeKindOf);
  return {
    run,
    moving: isLoading ? originalArgs.status : null,
    report: text ? { title: movedSentence(last.status, last.moved.size), text } : null,
    dismissReport: () => setLast(null),
  };
}
