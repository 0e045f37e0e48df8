import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { QueryState } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { QuantityTable } from '../quantities/QuantityTable';
import { CsvButton } from './CsvButton';
import { amountOf, ordersIn, ordersLabel, quantityOf, sellerOf, stillOpenSentence } from './statementWords';

const FIRST_ITEMS = 8;

const COLUMNS = [
  { key: 'quantity', title: 'Quantity', width: 56 },
  { key: 'amount', title: 'Amount', width: 56 },
];

function Items({ statement }) {
  const [showsAll, setShowsAll] = useState(false);
  const { items } = statement;
  const rows = (showsAll ? items : items.slice(0, FIRST_ITEMS)).map((item) => ({
    ...item,
    title: item.name,
    remark: sellerOf(item, statement),
    quantity: quantityOf(item),
    amount: amountOf(item),
  }));
  return (
    <>
      <QuantityTable label="Delivered items" rows={rows} columns={COLUMNS} />
      {rows.length < items.length ? (
        <Button variant="link" title={`Show all ${items.length} items`} onPress={() => setShowsAll(true)} />
      ) : null}
    </>
  );
}

function Figures({ statement, filters }) {
  const { totals, items, stillOpen } = statement;
  return (
    <Card>
      <Row between wrap>
        <View>
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {totals.length > 0 ? 'Delivered' : 'Nothing delivered'}
          </Text>
          {totals.length > 0 ? <Text variant="meta">{ordersLabel(ordersIn(statement))}</Text> : null}
        </View>
        <View>
          {totals.map((total) => (
            <Text key={total.currency} variant="total" align="right">
              {amountOf(total)}
            </Text>
          ))}
        </View>
      </Row>
      {items.length > 0 ? <Items statement={statement} /> : null}
      {stillOpen > 0 ? (
        <Text variant="chip" color="notice">
          {stillOpenSentence(stillOpen)}
        </Text>
      ) : null}
      {items.length > 0 ? <CsvButton filters={filters} /> : null}
    </Card>
  );
}

/** `query` is what `useTotals` gives for those `filters`. */
export function StatementCard({ query, filters }) {
  const failure = query.error && (
    <Banner
      kind="neutral"
      text={query.data ? 'These totals may be out of date.' : 'The totals could not be loaded.'}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
  if (failure && !query.data) return failure;
  return (
    <>
      {failure}
      <QueryState query={query} rows={1}>
        {(statement) => <Figures statement={statement} filters={filters} />}
      </QueryState>
    </>
  );
}
