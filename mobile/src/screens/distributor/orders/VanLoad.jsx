import { Text } from '@/components/base/Text';
import { Banner } from '@/components/feedback/Banner';
import { deliveryLabel } from '@/screens/common/orders/orderWords';
import { isCountedOrder } from '@rules/order-status';
import { countOf, listOf } from '@rules/text';
import { QuantityTable } from '../QuantityTable';
import { loadOf } from './load';
import { NO_FILTERS } from './useDayView';

const CONFIRMED = { key: 'confirmed', title: 'Confirmed', width: 64, strong: true };
const PENDING = { key: 'pending', title: 'Pending', width: 56 };
const DELIVERED = { key: 'delivered', title: 'Delivered', width: 60 };

const narrowingOf = ({ status, area, search }) =>
  [status && `${status} orders`, area && `shops in ${area}`, search.trim() && `names with “${search.trim()}”`].filter(Boolean);

/** The quantities of the orders on show. `day` is what `useDayView` gives. */
export function VanLoad({ orders, day }) {
  const about = deliveryLabel({ deliveryDate: day.date, slot: day.slot });
  const narrowing = narrowingOf(day);
  const rows = loadOf(orders);
  const columns = [CONFIRMED, PENDING, ...(rows.some((row) => row.delivered > 0) ? [DELIVERED] : [])];
  return (
    <>
      <Text variant="meta">{`${about} · ${countOf(orders.filter(isCountedOrder).length, 'order')}`}</Text>
      {narrowing.length > 0 ? (
        <Banner
          icon="funnel-outline"
          text={`Only ${listOf(narrowing)}.`}
          action={{ label: 'Count all orders', onPress: () => day.show(NO_FILTERS) }}
        />
      ) : null}
      {rows.length > 0 ? (
        <QuantityTable label="Van load" rows={rows} columns={columns} />
      ) : (
        <Text>Nothing to load for the orders on show.</Text>
      )}
    </>
  );
}
