import { Text } from '@/components/base/Text';
import { useOpen } from '@/hooks/useOpen';
import { deliveryLabel } from '@/screens/common/orders/orderWords';
import { isCountedOrder } from '@rules/order-status';
import { countOf } from '@rules/text';
import { QuantityTable } from '@/screens/common/quantities/QuantityTable';
import { loadOf } from './load';
import { Narrowing } from './Narrowing';
import { NO_FILTERS } from './useDayView';

const CONFIRMED = { key: 'confirmed', title: 'Confirmed', width: 64, strong: true };
const PENDING = { key: 'pending', title: 'Pending', width: 56 };
const DELIVERED = { key: 'delivered', title: 'Delivered', width: 60 };

/** The quantities of the orders on show. `day` is what `useDayView` gives. */
export function VanLoad({ orders, day }) {
  const open = useOpen();
  const { date, slot, status, area, search } = day;
  const about = deliveryLabel({ deliveryDate: date, slot });
  const rows = loadOf(orders);
  const columns = [CONFIRMED, PENDING, ...(rows.some((row) => row.delivered > 0) ? [DELIVERED] : [])];
  return (
    <>
      <Text variant="meta">{`${about} · ${countOf(orders.filter(isCountedOrder).length, 'order')}`}</Text>
      <Narrowing filters={day} onClear={() => day.show(NO_FILTERS)} />
      {rows.length > 0 ? (
        <>
          <QuantityTable
            label="Van load"
            rows={rows}
            columns={columns}
            onShareOut={({ itemId, unit }) =>
              open('Shortage', { itemId, unit, date, slot, status, area, search: search || undefined })
            }
          />
          <Text variant="meta">Tap an item to see its shops, or to share it out when it is short.</Text>
        </>
      ) : (
        <Text>Nothing to load for the orders on show.</Text>
      )}
    </>
  );
}
