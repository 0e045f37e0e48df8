import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { isOpenOrder } from '@rules/order-status';
import { isFor } from '@rules/usual-offer';
import { showToast } from '@/components/feedback/toast';
import { useQueueActions } from '@/hooks/useQueue';
import { orderQueries, useMoveOrder } from '@/store/api/orders';
import { isUnsent, newOrderEntry } from '@/store/queue/entries';
import { selectEntry } from '@/store/queue/slice';

const UNDO_MS = 10_000;

const keyOf = (uid, { deliveryDate, slot }) => `${uid} ${deliveryDate} ${slot}`;

/**
 * Orders an offer at once, so that pocketing the phone loses nothing, and keeps it in `justOrdered` for a
 * moment to undo. Each of those is `{ key, uid, offer, entryId }`, without `entryId` while it is being sent.
 */
export function useOneTap() {
  const store = useStore();
  const { submit, discard } = useQueueActions();
  const [moveOrder] = useMoveOrder();
  const [justOrdered, setJustOrdered] = useState([]);

  const forget = (key) => setJustOrdered((all) => all.filter((other) => other.key !== key));
  const keep = (tappedOffer) =>
    setJustOrdered((all) => [...all.filter(({ key }) => key !== tappedOffer.key), tappedOffer]);

  // Every Undo expires together, after the last tap, so that the list does not move between taps.
  useEffect(() => {
    if (justOrdered.length === 0 || justOrdered.some(({ entryId }) => !entryId)) return undefined;
    const timer = setTimeout(() => setJustOrdered([]), UNDO_MS);
    return () => clearTimeout(timer);
  }, [justOrdered]);

  async function order({ uid, name, currency }, offer) {
    const tappedOffer = { key: keyOf(uid, offer), uid, offer };
    keep(tappedOffer);
    const { state, entryId, error } = await submit(
      newOrderEntry({ ...offer, distributorUid: uid, distributorName: name, currency }),
    );
    if (state === 'failed') showToast({ kind: 'error', text: error.message });
    if (state === 'failed' || state === 'refused') forget(tappedOffer.key);
    else if (entryId) keep({ ...tappedOffer, entryId });
  }

  /** Resolves to why the order could not be taken back, if it could not. */
  async function takeBack({ uid, offer, entryId }) {
    const entry = selectEntry(store.getState(), entryId);
    if (entry && isUnsent(entry)) {
      const { state, error } = await discard(entryId);
      if (state !== 'overtaken') return error?.message;
    }
    const placed = orderQueries.upcomingOrders
      .selectAnswer(store.getState())
      .filter(isFor(offer.deliveryDate, offer.slot))
      .find((each) => each.distributorUid === uid && isOpenOrder(each));
    if (!placed) return undefined;
    if (placed.status !== 'pending') return 'It is already confirmed. Open it to call the distributor.';

    const { error } = await moveOrder({ id: placed.id, status: 'cancelled', version: placed.version });
    if (error) return `The order still stands. ${error.message}`;
    await discard(entryId);
    return undefined;
  }

  async function undo(tappedOffer) {
    keep({ ...tappedOffer, entryId: undefined });
    const problem = await takeBack(tappedOffer);
    showToast(problem ? { kind: 'error', text: problem } : { text: 'Order undone' });
    if (problem) keep(tappedOffer);
    else forget(tappedOffer.key);
  }

  return { justOrdered, order, undo };
}
