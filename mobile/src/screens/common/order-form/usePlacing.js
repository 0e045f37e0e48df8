import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { clashingStandingOrder } from '@rules/schedule';
import { farAboveUsual } from '@rules/usual';
import { repriced } from '@rules/usual-lines';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useOpen } from '@/hooks/useOpen';
import { fetchOrder } from '@/store/api/orders';
import { editedOrder, holderOf, joining, replacing } from './draft';
import { askAboutHolder, askAboutStandingOrder, askToOverwrite } from './questions';
import { askOnceIfMeant } from '../quantities/largeQuantities';
import { sendDraft } from './sendDraft';

const TOO_LATE = {
  duplicate: 'An order for then is already waiting to sync.',
  overtaken: 'The earlier version has just been sent. Tap again to change it.',
};

/**
 * Takes a sound draft through the questions that it raises, and on to the queue.
 * Gives `{ place, sending }`; `onFailure(message)` is for what the form should show.
 */
export function usePlacing({ params, partner, setDraft, keepNow, onFailure }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const open = useOpen();
  const confirm = useConfirm();
  const [sending, setSending] = useState(false);
  // State would be a render late for a double tap.
  const isSending = useRef(false);

  const linesOf = (draft) => repriced(draft.lines, partner.itemsById).lines;

  function leave() {
    if (!navigation.isFocused()) return;
    if (params.editOrderId) navigation.goBack();
    else open('Orders');
  }

  async function send(draft) {
    if (isSending.current) return;
    isSending.current = true;
    setSending(true);
    keepNow();
    const { state, error, entryId } = await dispatch(sendDraft(params, draft, partner));
    if (state === 'sent' || state === 'waiting') return leave();

    const order = error?.code === 'order_exists' && (await dispatch(fetchOrder(error.orderId)));
    isSending.current = false;
    setSending(false);
    if (state !== 'refused') return onFailure(error?.message ?? TOO_LATE[state]);

    const refused = { ...draft, entryIds: [entryId], touched: false };
    setDraft(refused);
    if (order) return meetHolder(refused, { order });
    if (error.code === 'standing_order_exists') return meetStandingOrder(refused, error.standingOrderId);
    return onFailure(error.message);
  }

  async function meetHolder(draft, holder) {
    const answer = await confirm(askAboutHolder(holder, draft, linesOf(draft)));
    if (answer === 'open') open('OrderDetail', { orderId: holder.order.id });
    if (answer === 'edit') setDraft({ ...joining(draft, holder), touched: true });
    if (answer === 'replace') await send(replacing(draft, holder));
  }

  async function meetStandingOrder(draft, standingOrderId) {
    const standingOrder = partner.standingOrders.find(({ id }) => id === standingOrderId);
    const answer = await confirm(askAboutStandingOrder(standingOrder));
    if (answer === 'edit') open('StandingOrderForm', { standingOrderId });
    if (answer === 'once') await send({ ...draft, repeat: null });
  }

  /** Resolves to the draft once its large quantities are known to be meant, or to null. */
  async function withLargeLinesMeant(draft) {
    const large = farAboveUsual(linesOf(draft), partner.orders);
    const largeLines = await askOnceIfMeant(confirm, large, draft.largeLines);
    if (!largeLines) return null;
    if (largeLines === draft.largeLines) return draft;
    const meant = { ...draft, largeLines };
    setDraft(meant);
    return meant;
  }

  async function place(typed) {
    const draft = await withLargeLinesMeant(typed);
    if (!draft) return;

    const holder = holderOf(draft, partner);
    if (holder) return meetHolder(draft, holder);

    const clash =
      draft.repeat && clashingStandingOrder(partner.standingOrders, { ...draft.repeat, slot: draft.slot });
    if (clash) return meetStandingOrder(draft, clash.id);

    const order = editedOrder(draft, partner);
    if (!order || order.version === draft.version) return send(draft);
    if (await confirm(askToOverwrite(order, linesOf(draft))))
      await send({ ...draft, version: order.version });
  }

  return { place, sending };
}
