import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useQueueActions } from '@/hooks/useQueue';
import { partyOf } from '@/screens/common/order-form/draft';
import { submitOffer } from '@/screens/common/order-form/submitAsShown';

const UNDO_MS = 10_000;

const UNDONE = {
  discarded: { text: 'Order undone' },
  waiting: { kind: 'info', text: 'Saved. The order will be cancelled as soon as the server can be reached.' },
};

const keyOf = (uid, { deliveryDate, slot }) => `${uid} ${deliveryDate} ${slot}`;

/**
 * Orders an offer at once, so that pocketing the phone loses nothing, and keeps it in `justOrdered` for a
 * moment to undo. Each of those is `{ key, uid, offer, entryId }`, without `entryId` while it is being sent.
 */
export function useOneTap() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { discard } = useQueueActions();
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

  async function order(partner, offer) {
    const { uid } = partner;
    const tappedOffer = { key: keyOf(uid, offer), uid, offer };
    keep(tappedOffer);
    const { state, entryId, error, result } = await dispatch(submitOffer(offer, partyOf(partner), confirm));
    if (state === 'failed') showToast({ kind: 'error', text: error.message });
    if (state === 'failed' || state === 'refused') forget(tappedOffer.key);
    else if (entryId)
      keep({ ...tappedOffer, offer: { ...offer, lines: result?.lines ?? offer.lines }, entryId });
  }

  async function undo(tappedOffer) {
    keep({ ...tappedOffer, entryId: undefined });
    const { state, error } = await discard(tappedOffer.entryId, 'order');
    showToast(error && state !== 'waiting' ? { kind: 'error', text: error.message } : UNDONE[state]);
    if (state === 'failed') keep(tappedOffer);
    else forget(tappedOffer.key);
  }

  return { justOrdered, order, undo };
}
