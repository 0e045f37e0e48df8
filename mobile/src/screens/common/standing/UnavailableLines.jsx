import { Fragment } from 'react';
import { amountLabel } from '@rules/order-lines';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';

const ADVICE = {
  inactive: 'Not available now. It is ordered again when it is back.',
  unit: 'Now sold in another unit. Enter a new quantity below.',
  agreed: 'No longer sold like this. It stays as agreed.',
};

/** Lines that cannot be ordered today. They stay on their order or standing order until they are removed. */
export function UnavailableLines({ lines, onRemove }) {
  if (lines.length === 0) return null;
  return (
    <Card rows>
      {lines.map(({ itemId, name, quantity, unit, why }, place) => (
        <Fragment key={itemId}>
          {place > 0 ? <Divider /> : null}
          <ListRow
            icon="alert-circle-outline"
            tone="notice"
            title={`${name}, ${amountLabel(quantity, unit)}`}
            subtitle={ADVICE[why]}
            right={
              <Button
                variant="link"
                title="Remove"
                label={`Remove ${name}`}
                onPress={() => onRemove(itemId)}
              />
            }
          />
        </Fragment>
      ))}
    </Card>
  );
}
