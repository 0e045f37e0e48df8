import { linesLabel } from '@rules/order-lines';
import { holidayOn } from '@rules/planning/schedule';
import { awaitsRepetition, isFor } from '@rules/planning/usual-offer';
import { Banner } from '@/components/feedback/Banner';
import { useOpen } from '@/hooks/useOpen';
import { contentsOf, joining } from './draft';
import { NO_REPEAT_ON_EDIT } from './questions';

const ITEMS_NAMED = 2;

const inBrief = ({ lines }) => linesLabel(lines, ITEMS_NAMED);

/**
 * Says early what else is in the chosen slot: an existing `order` or `entry`, a delivered order or a standing
 * order. `repeats` says that Repeat is on.
 */
export function SlotRemark({ partner, date, slot, order, entry, repeats, onEdit }) {
  const open = useOpen();
  const see = ({ id }) => ({ label: 'See it', onPress: () => open('OrderDetail', { orderId: id }) });
  if (order || entry) {
    const existing = { order, entry };
    if (order?.status === 'confirmed') {
      return (
        <Banner
          kind="info"
          text={`Already confirmed for then: ${inBrief(contentsOf(existing))}`}
          action={see(order)}
        />
      );
    }
    const text = `Already ordered for then: ${inBrief(contentsOf(existing))}`;
    return (
      <Banner
        kind="info"
        text={order && repeats ? `${text}. ${NO_REPEAT_ON_EDIT}` : text}
        action={{ label: 'Edit it', onPress: () => onEdit((draft) => joining(draft, existing)) }}
      />
    );
  }
  const delivered = partner.orders.filter(isFor(date, slot)).find(({ status }) => status === 'delivered');
  if (delivered) {
    return (
      <Banner
        text={`Already delivered for then: ${inBrief(delivered)}. This would be a second order.`}
        action={see(delivered)}
      />
    );
  }
  if (holidayOn(partner.holidays, date)) {
    return <Banner text="This day is in a shop holiday. An order placed now still comes." />;
  }
  if (!partner.complete || !awaitsRepetition(partner, date, slot)) return null;
  const text = partner.isShop
    ? 'This takes the place of the shop’s standing order, for that day only.'
    : 'This takes the place of your standing order, for that day only.';
  return <Banner kind="info" text={text} />;
}
