import { linesLabel } from '@rules/order-lines';
import { awaitsRepetition } from '@rules/usual-offer';
import { Banner } from '@/components/Banner';
import { useOpen } from '@/navigation/useOpen';
import { contentsOf, joining } from './draft';

const ITEMS_NAMED = 2;

/** Says early what else is in the chosen slot: its holder's `order` and `entry`, or a standing order. */
export function SlotRemark({ supply, date, slot, order, entry, onEdit }) {
  const open = useOpen();
  if (order || entry) {
    const holder = { order, entry };
    const summary = linesLabel(contentsOf(holder).lines, ITEMS_NAMED);
    const [words, action] =
      order?.status === 'confirmed'
        ? [
            'Already confirmed',
            { label: 'See it', onPress: () => open('OrderDetail', { orderId: order.id }) },
          ]
        : ['Already ordered', { label: 'Edit it', onPress: () => onEdit((draft) => joining(draft, holder)) }];
    return <Banner kind="info" text={`${words} for then: ${summary}`} action={action} />;
  }
  if (!supply.complete || !awaitsRepetition(supply, date, slot)) return null;
  return <Banner kind="info" text="This takes the place of your standing order, for that day only." />;
}
