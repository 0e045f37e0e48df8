import { Text } from '@/components/base/Text';
import { isCountedOrder } from '@rules/order-status';
import { countOf } from '@rules/text';
import { QuantityTable } from '../QuantityTable';
import { loadOf } from './load';

const CONFIRMED = { key: 'confirmed', title: 'Confirmed', width: 64, strong: true };
const PENDING = { key: 'pending', title: 'Pending', width: 56 };
const DELIVERED = { key: 'delivered', title: 'Delivered', width: 60 };

/** The quantities of the orders on show. `about` says which those are. */
export function VanLoad({ orders, about }) {
  const rows = loadOf(orders);
  const columns = [CONFIRMED, PENDING, ...(rows.some((row) => row.delivered > 0) ? [DELIVERED] : [])];
  return (
    <>
      <Text variant="meta">{`${about} · ${countOf(orders.filter(isCountedOrder).length, 'order')}`}</Text>
      {rows.length > 0 ? (
        <QuantityTable label="Van load" rows={rows} columns={columns} />
      ) : (
        <Text>Nothing to load for the orders on show.</Text>
      )}
    </>
  );
}
