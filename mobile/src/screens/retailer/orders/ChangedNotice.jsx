import { linesLabel } from '@rules/order-lines';
import { isSlotOpen, slotLabel } from '@rules/slots';
import { listOf } from '@rules/text';
import { Banner } from '@/components/feedback/Banner';
import { useQueueActions } from '@/hooks/useQueue';
import { useOpen } from '@/hooks/useOpen';
import { useOrderMove } from '@/screens/common/orders/useOrderMove';
import { money } from '@/services/deviceFormat';

/** What the standing order that began with this order does about the lines that were left out. */
function repeatRemarks(dropped, standingOrder) {
  const isKept = ({ itemId }) => standingOrder.lines.some((line) => line.itemId === itemId);
  const namesOf = (lines) => listOf(lines.map((line) => line.name));
  const [kept, gone] = [dropped.filter(isKept), dropped.filter((line) => !isKept(line))];
  return [
    kept.length > 0 && `Your standing order keeps ${namesOf(kept)} for later days.`,
    gone.length > 0 && `Your standing order is without ${namesOf(gone)} too.`,
  ];
}

/** An order that was accepted, but at another total than the shop saw, or without some of its lines. */
export function ChangedNotice({ partner, entry }) {
  const open = useOpen();
  const { move } = useOrderMove();
  const { discard } = useQueueActions();
  const { order: shown, accepted, dropped } = entry;
  const order = partner.orders.find(({ id }) => id === accepted.id);
  const isPending = order?.status === 'pending';
  const isEditable =
    isPending && partner.calendar && isSlotOpen(partner.calendar, order.deliveryDate, order.slot);
  const started = shown.repeat && partner.standingOrders.find(({ id }) => id === order?.standingOrderId);

  const sentences = [
    `${partner.name}, ${slotLabel(shown.deliveryDate, shown.slot)}.`,
    dropped.length > 0 && `Not available, so left out: ${linesLabel(dropped)}.`,
    ...(started ? repeatRemarks(dropped, started) : []),
    `You saw ${money(shown.total, shown.currency)}. The total is ${money(accepted.total, shown.currency)}.`,
  ];
  const actions = [
    isEditable && { label: 'Edit', onPress: () => open('OrderForm', { editOrderId: order.id }) },
    isPending && {
      label: 'Cancel',
      onPress: async () => (await move(order, 'cancelled')) && discard(entry.id),
    },
    !isPending && { label: 'Open', onPress: () => open('OrderDetail', { orderId: accepted.id }) },
  ];
  return (
    <Banner
      title={dropped.length > 0 ? 'Sent without some items' : 'Sent at new prices'}
      text={sentences.filter(Boolean).join(' ')}
      actions={actions.filter(Boolean)}
      onDismiss={() => discard(entry.id)}
    />
  );
}
