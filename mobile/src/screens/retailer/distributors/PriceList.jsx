import { Fragment, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { QueryState } from '@/components/feedback/QueryState';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { money } from '@/services/deviceFormat';
import { unitLabel } from '@rules/order-lines';

// A long catalogue would bury the ordering hours beneath it.
const SHOWN_AT_FIRST = 10;

function Prices({ items, currency }) {
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <Card rows>
      {shown.map(({ id, name, description, price, unit }, place) => (
        <Fragment key={id}>
          {place > 0 && <Divider />}
          <ListRow
            title={<Text variant="label">{name}</Text>}
            subtitle={description}
            right={
              <Text variant="strong">
                {money(price, currency)}
                <Text variant="meta"> / {unitLabel(unit)}</Text>
              </Text>
            }
          />
        </Fragment>
      ))}
      {shown.length < items.length && (
        <Button variant="link" title={`Show all ${items.length} items`} onPress={() => setShowAll(true)} />
      )}
    </Card>
  );
}

export function PriceList({ query, currency }) {
  return (
    <>
      <SectionTitle title="Items and prices" />
      <QueryState query={query} rows={2}>
        {(items) =>
          items.length > 0 ? (
            <Prices items={items} currency={currency} />
          ) : (
            <Card>
              <Text color="secondary">This distributor has no items to order yet.</Text>
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
