import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/base/Text';
import { linesLabel } from '@rules/order-lines';
import { UNSEEN_NAMED } from './bulkWords';

const ITEMS_NAMED = 3;

// An edited order is named first: it is the one whose old quantities were seen.
const mostEditedFirst = (a, b) => b.version - a.version;

/** The orders that a move would take although the list has not shown them as they are now. */
export function UnseenOrders({ orders }) {
  const named = [...orders].sort(mostEditedFirst).slice(0, UNSEEN_NAMED);
  return (
    <Card dashed>
      <Text variant="chip" color="pending">
        New or changed since you opened the list
      </Text>
      {named.map(({ id, retailerName, lines }) => (
        <View key={id}>
          <Text variant="strong">{retailerName}</Text>
          <Text variant="meta">{linesLabel(lines, ITEMS_NAMED)}</Text>
        </View>
      ))}
      {orders.length > named.length ? (
        <Text variant="meta">{`and ${orders.length - named.length} more`}</Text>
      ) : null}
    </Card>
  );
}
