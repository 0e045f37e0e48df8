import { useState } from 'react';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { showToast } from '@/components/feedback/toast';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/layout/List';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpen } from '@/hooks/useOpen';
import { NO_SIGNAL, deliveryLabel, untoldSentence } from '@/screens/common/orders/orderWords';
import { useItemOrders } from '@/store/api/orders';
import { LIMITS } from '@rules/limits';
import { amountLabel } from '@rules/order-lines';
import { isOpenOrder } from '@rules/order-status';
import { inDeliveryOrder } from '@rules/slots';
import { countOf } from '@rules/text';
import { byShopName } from '../orders/filters';
import { shortOf } from './adjustment';
import { adjustedSentence, emptiedWarning, leftSentence, withNoApp } from './adjustWords';
import { useAdjust } from './useAdjust';

const WHO_IS_TOLD = 'If you take it off, shops with the app are told that it is short.';

const earliestFirst = inDeliveryOrder((order) => order.deliveryDate);

/** Names the open orders that hold an inactive item, and offers to take it off them. */
export function TakeOffItemScreen({ navigation, route }) {
  const { itemId } = route.params;
  const open = useOpen();
  const confirm = useConfirm();
  const offline = useIsOffline();
  const query = useItemOrders(itemId);
  const { adjust, busy } = useAdjust();
  const [report, setReport] = useState(null);

  const lineOf = (order) => order.lines.find((line) => line.itemId === itemId);
  const orders = (query.data ?? [])
    .filter((order) => isOpenOrder(order) && lineOf(order))
    .sort((a, b) => earliestFirst(a, b) || byShopName(a, b));
  const offered = orders.slice(0, LIMITS.ordersPerMove);
  const count = countOf(offered.length, 'order');

  async function takeOff() {
    const without = offered.map((order) => shortOf(order, itemId, 0));
    const message = emptiedWarning(without);
    const question = {
      title: `Take it off ${count}?`,
      message,
      choices: [{ label: 'Take it off', variant: 'danger' }],
    };
    if (message && !(await confirm(question))) return;

    const { data, error } = await adjust({ reason: 'short', orders: without });
    if (error) return setReport({ kind: 'error', text: error.message });
    const title = adjustedSentence(data.adjusted.length);
    const skipped = new Set(data.skipped.map(({ id }) => id));
    if (skipped.size > 0)
      return setReport({ title, text: leftSentence(orders.filter(({ id }) => skipped.has(id))) });
    setReport(null);
    showToast({ text: title });
    if (offered.length === orders.length) navigation.goBack();
  }

  // A try whose reply was lost may turn out to have worked.
  const isMoot = report?.kind === 'error' && orders.length === 0;

  // The buttons are at the top, away from Save item, which has just been tapped.
  const header = (
    <>
      {report && !isMoot ? <Banner {...report} /> : null}
      {orders.length > 0 ? (
        <Card>
          <Text variant="cardTitle">{`${lineOf(orders[0]).name} is still on ${countOf(orders.length, 'open order')}`}</Text>
          <Text color="secondary">
            {offline ? NO_SIGNAL : [WHO_IS_TOLD, untoldSentence(orders)].filter(Boolean).join(' ')}
          </Text>
          <Button title={`Take it off ${count}`} busy={busy} disabled={offline} onPress={takeOff} />
          <Button
            variant="neutral"
            title="Supply it as ordered"
            disabled={busy}
            onPress={() => navigation.goBack()}
          />
        </Card>
      ) : null}
    </>
  );

  const renderItem = ({ item: order }) => (
    <Card rows onPress={() => open('OrderDetail', { orderId: order.id })}>
      <ListRow
        title={order.retailerName}
        subtitle={withNoApp(deliveryLabel(order), order)}
        right={<Text variant="strong">{amountLabel(lineOf(order).quantity, lineOf(order).unit)}</Text>}
      />
    </Card>
  );

  return (
    <Screen title="Open orders" back>
      <List
        data={orders}
        renderItem={renderItem}
        header={header}
        onRefresh={query.refetch}
        empty={
          <QueryState query={query}>
            <EmptyState
              icon="checkmark-circle-outline"
              title="No open order holds this item"
              action={{ label: 'Go to Items', onPress: () => open('Items') }}
            />
          </QueryState>
        }
      />
    </Screen>
  );
}
