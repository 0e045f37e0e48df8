import { Text } from '@/components/base/Text';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { useUser } from '@/hooks/useUser';
import { money } from '@/services/deviceFormat';
import { countOf } from '@rules/text';

/** What the orders of a dashboard's `figures` come to. */
export function OrderedSoFar({ figures: { date, total, amount }, today }) {
  const { currency } = useUser();
  return amount > 0 ? (
    <Card rows>
      <ListRow
        title={date < today ? 'Ordered in all' : 'Ordered so far'}
        subtitle={countOf(total, 'order')}
        right={<Text variant="total">{money(amount, currency)}</Text>}
      />
    </Card>
  ) : null;
}
