import { Text } from '@/components/base/Text';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { countOf } from '@rules/text';
import { amountOf } from './statementWords';

/** One of a Statement's `parties`. */
export function PartyTotal({ total, onPress }) {
  return (
    <Card rows>
      <ListRow
        title={total.name}
        subtitle={[countOf(total.orders, 'order'), total.area].filter(Boolean).join(' · ')}
        right={<Text variant="strong">{amountOf(total)}</Text>}
        chevron
        onPress={onPress}
      />
    </Card>
  );
}
