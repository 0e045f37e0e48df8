import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { clashingStandingOrder } from '@rules/planning/schedule';
import { farAboveRanges, farAboveUsual } from '@rules/usual';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useOpen } from '@/hooks/useOpen';
import { fetchOrder } from '@/store/api/orders';
import { confirmLargeQuantities } from '../quantities/largeQuantities';
import { asOpened, editedOrder, existingOrderFor, joining, replacing } from './draft';
import { pricedDraft } from './pricing';
import { askAboutExistingOrder, askAboutStandingOrder, askToOrderOnce, askToOverwrite } from './questions';
import { sendDraft } from './sendDraft';

const DUPLICATE = 'An order for then is already waiting to sync.';

/**
 * Asks any questions that a valid draft raises, then hands it to the queue.
 * `place` keeps the prices on show at its tap, however long a question stays open.
 * Gives `{ place, sending }`; `onFailure(message)` is for what the form should show.
 */
export function usePlacing({ goesBack, partner, setDraft, keeping, onFailure }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const open = useOpen();
  const confirm = useConfirm();
  const [sending, setSending] = useState(false);
  // A ref, because the second tap of a double tap comes before state has updated.
  const isSending = useRef(false);

  const linesOf = (draft) => pricedDraft(draft, partner).requested;

  function finish() {
    keeping.forget();
    if (!navigation.isFocused()) return;
    if (goesBack) navigation.goBack();
    else open('Orders');
  }

  async function send(draft, known = partner) {
    if (isSending.current) return;
    isSending.current = true;
    setSending(true);
    keeping.keepNow();
    const { state, error, entryId, declined } = await dispatch(sendDraft(draft, known, confirm));
    if (state === 'sent' || state === 'waiting') return finish();

    const order = error?.code === 'order_exists' && (await dispatch(fetchOrder(error.orderId)));
    isSending.current = false;
    setSending(false);
    if (state !== 'refused') return onFailure(state === 'duplicate' ? DUPLICATE : error.message);

    // The queue keeps it as "Not sent", so it is no draft as well.
    const refused = asOpened({ ...draft, entryIds: [entryId] });
    setDraft(refused);
    if (declined) return undefined;
    // A distributor's form now shows that order, to adjust.
    if (order) return partner.isShop ? onFailure(error.message) : resolveExistingOrder(refused, { order });
    if (error.code === 'standing_order_exists')
      return resolveStandingOrderClash(refused, error.standingOrderId);
    return onFailure(error.message);
  }

  async function resolveExistingOrder(draft, existing) {
    // The order may have only just been fetched.
    const known = existing.order ? { ...partner, orders: [existing.order, ...partner.orders] } : partner;
    const replacement = replacing(draft, existing);
    const answer = await confirm(askAboutExistingOrder(existing, draft, pricedDraft(replacement, known)));
    if (answer === 'open') open('OrderDetail', { orderId: existing.order.id });
    if (answer === 'edit') setDraft(joining(draft, existing));
    if (answer === 'replace') await send(replacement, known);
  }

  async function resolveStandingOrderClash(draft, standingOrderId) {
    const standingOrder = partner.standingOrders.find(({ id }) => id === standingOrderId);
    const answer = await confirm(askAboutStandingOrder(standingOrder, partner));
    if (answer === 'edit') open('StandingOrderForm', { standingOrderId });
    if (answer === 'once') await send({ ...draft, repeat: null });
  }

  /** Resolves to the draft once the shop has confirmed its large quantities, or to null. */
  async function withLargeLinesConfirmed(draft) {
    const large = partner.isShop
      ? farAboveRanges(linesOf(draft), partner.usual?.ranges ?? [])
      : farAboveUsual(linesOf(draft), partner.orders);
    const largeLines = await confirmLargeQuantities(confirm, large, draft.largeLines);
    if (!largeLines) return null;
    if (largeLines === draft.largeLines) return draft;
    const confirmed = { ...draft, largeLines };
    setDraft(confirmed);
    return confirmed;
  }

  async function place(typed) {
    // Repeat was set for a listed shop, which has since joined its account.
    if (typed.repeat && partner.isShop && !partner.listed) {
      if (await confirm(askToOrderOnce(partner))) await place({ ...typed, repeat: null });
      return;
    }
    const draft = await withLargeLinesConfirmed(typed);
    if (!draft) return;

    const existing = existingOrderFor(draft, partner);
    if (existing) return resolveExistingOrder(draft, existing);

    const clash =
      draft.repeat && clashingStandingOrder(partner.standingOrders, { ...draft.repeat, slot: draft.slot });
    if (clash) return resolveStandingOrderClash(draft, clash.id);

    const order = editedOrder(draft, partner);
    if (!order || order.version === draft.version) return send(draft);
    if (await confirm(askToOverwrite(order, draft, linesOf(draft))))
      await send({ ...draft, version: order.version });
  }

  return { place, sending };
}
