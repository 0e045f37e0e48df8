import { View } from 'react-native';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { useOpen } from '@/hooks/useOpen';
import { deliveryLabel } from '@/screens/common/orders/orderWords';
import { QuantityTable } from '@/screens/common/quantities/QuantityTable';
import { isCountedOrder } from '@rules/order-status';
import { countOf } from '@rules/text';
import { inStopOrder, onlyTicked } from './filters';
import { loadOf } from './load';
import { Narrowing } from './Narrowing';
import { useCrates } from './useCrates';
import { NO_FILTERS } from './useDayView';

const CONFIRMED = { key: 'confirmed', title: 'Confirmed', width: 64, strong: true };
const PENDING = { key: 'pending', title: 'Pending', width: 56 };
const DELIVERED = { key: 'delivered', title: 'Delivered', width: 60 };

// A sheet is not a virtualised list.
const MOST_NOTES = 50;

function Notes({ orders }) {
  const unlisted = orders.length - MOST_NOTES;
  return (
    <>
      <Text variant="cardTitle" role="heading" aria-level={3}>
        Notes
      </Text>
      {orders.slice(0, MOST_NOTES).map(({ id, retailerName, note }) => (
        <View key={id}>
          <Text variant="strong">{retailerName}</Text>
          <Text>{note}</Text>
        </View>
      ))}
      {unlisted > 0 ? (
        <Text variant="meta">{`And ${unlisted} more, which the round sheet lists.`}</Text>
      ) : null}
    </>
  );
}

/** The quantities and notes of the orders that are ticked, or else on show. `day` is what `useDayView` gives. */
export function VanLoad({ orders, day, selection }) {
  const open = useOpen();
  const withCrates = useCrates();
  const { date, slot, round, status, area, search, book } = day;
  const ticked = selection.orders.length > 0 ? selection.orders.map(({ id }) => id) : undefined;
  const counted = onlyTicked(orders, ticked).filter(isCountedOrder);
  const rows = loadOf(counted).map(withCrates);
  const columns = [CONFIRMED, PENDING, ...(rows.some((row) => row.delivered > 0) ? [DELIVERED] : [])];
  const withNotes = counted.filter(({ note }) => note).sort(inStopOrder(book, round));

  function countAll() {
    selection.stop();
    day.show(NO_FILTERS);
  }

  function shareOut({ itemId, unit }) {
    const filters = { date, slot, round, status, area, search: search || undefined };
    open('Shortage', { itemId, unit, ...filters, ticked: ticked?.join() });
  }

  return (
    <>
      <Text variant="meta">{`${deliveryLabel({ deliveryDate: date, slot })} · ${countOf(counted.length, 'order')}`}</Text>
      <Narrowing filters={day} ticked={ticked} onClear={countAll} />
      {rows.length > 0 ? (
        <>
          <QuantityTable label="Van load" rows={rows} columns={columns} onShareOut={shareOut} />
          <Text variant="meta">Tap an item to see its shops, or to share it out when it is short.</Text>
          {withNotes.length > 0 ? <Notes orders={withNotes} /> : null}
          {book.names.length > 0 ? null : (
            <Button
              variant="link"
              icon="share-outline"
              title="Round sheet for the driver"
              onPress={() => open('RoundSheet', { date, slot })}
            />
          )}
        </>
      ) : (
        <Text>Nothing to load for the orders on show.</Text>
      )}
    </>
  );
}
