import { Text } from '@/components/base/Text';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { amountOf, ordersLabel } from './statementWords';

/** One of a Statement's `parties`. */
export function PartyTotal({ total, onPress }) {
  return (
    <Card rows>
      <ListRow
        title={total.name}
        subtitle={[ordersLabel(total.orders), total.area].filter(Boolean).join(' · ')}
        right={<Text variant="strong">{amountOf(total)}</Text>}
        chevron
        onPress={onPress}
      />
    </Card>
  );
}
