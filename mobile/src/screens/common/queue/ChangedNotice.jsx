import { linesLabel } from '@rules/order-lines';
import { slotLabel, takesEdits } from '@rules/slots';
import { listOf } from '@rules/text';
import { Banner } from '@/components/feedback/Banner';
import { useQueueActions } from '@/hooks/useQueue';
import { useOpen } from '@/hooks/useOpen';
import { useOrderMove } from '../orders/useOrderMove';
import { money } from '@/services/deviceFormat';
import { isForShop } from '@/store/queue/entries';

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

function titleOf({ order, accepted, dropped }) {
  if (dropped.length > 0) return 'Sent without some items';
  if (accepted.repriced.length > 0 || accepted.currency !== order.currency) return 'Sent at new prices';
  if (accepted.renamed.length > 0) return 'Sent, with a renamed item';
  return accepted.repeatUnchanged ? 'Changed for this day only' : 'Sent at another total';
}

/** An order that was accepted, but not quite as it was shown. */
export function ChangedNotice({ partner, entry }) {
  const open = useOpen();
  const { move } = useOrderMove();
  const { dismiss } = useQueueActions();
  const { order: shown, accepted, dropped } = entry;
  const order = partner.orders.find(({ id }) => id === accepted.id);
  // A distributor adjusts or rejects it from the order's page.
  const mayChange = order?.status === 'pending' && !isForShop(entry);
  const isEditable =
    mayChange && partner.calendar && takesEdits(partner.calendar, order.deliveryDate, order.slot);
  const started = shown.repeat && partner.standingOrders.find(({ id }) => id === order?.standingOrderId);
  const [saw, total] = [shown, accepted].map((each) => money(each.total, each.currency));

  const sentences = [
    `${partner.name}, ${slotLabel(shown.deliveryDate, shown.slot)}.`,
    dropped.length > 0 && `Not available, so left out: ${linesLabel(dropped)}.`,
    ...(started ? repeatRemarks(dropped, started) : []),
    ...accepted.repriced.map(
      ({ name, from, to }) =>
        `${name} is now ${money(to, accepted.currency)}, not ${money(from, shown.currency)}.`,
    ),
    ...accepted.renamed.map(({ from, to }) => `${from} is now called ${to}.`),
    accepted.repeatUnchanged &&
      'This order had already been sent, so your change is for this day only. Check your standing orders.',
    saw !== total && `You saw ${saw}. The total is ${total}.`,
  ];
  const actions = [
    isEditable && { label: 'Edit', onPress: () => open('OrderForm', { editOrderId: order.id }) },
    mayChange && {
      label: 'Cancel',
      onPress: async () => (await move(order, 'cancelled')) && dismiss(entry.id),
    },
    !mayChange && { label: 'Open', onPress: () => open('OrderDetail', { orderId: accepted.id }) },
  ];
  return (
    <Banner
      title={titleOf(entry)}
      text={sentences.filter(Boolean).join(' ')}
      actions={actions.filter(Boolean)}
      onDismiss={() => dismiss(entry.id)}
    />
  );
}
