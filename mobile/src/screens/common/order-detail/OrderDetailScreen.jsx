import { CallButton } from '@/components/display/CallButton';
import { Card } from '@/components/layout/Card';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { useQueue } from '@/hooks/useQueue';
import { useUser } from '@/hooks/useUser';
import { useOrder } from '@/store/api/orders';
import { isUnsent } from '@/store/queue/entries';
import { isOpenOrder } from '@rules/order-status';
import { AdjustButton } from '../orders/AdjustButton';
import { DistributorMoves } from '../orders/DistributorMoves';
import { OrderSummary } from '../orders/OrderSummary';
import { QueuedEdit } from './QueuedEdit';
import { ShopActions } from './ShopActions';
import { Timeline } from './Timeline';

export function OrderDetailScreen({ route }) {
  const { orderId } = route.params;
  const { uid, role } = useUser();
  const query = useOrder(orderId);
  const queuedEdit = useQueue().find(
    (entry) => entry.kind === 'edit' && entry.order.id === orderId && isUnsent(entry),
  );
  const order = query.data;
  const isShop = role === 'retailer';
  const isOpen = order && isOpenOrder(order);

  return (
    <Screen
      title="Order"
      back
      scroll
      onRefresh={query.refetch}
      action={isOpen && !isShop && <CallButton name={order.retailerName} phone={order.retailerPhone} />}
      footer={
        isOpen &&
        (isShop ? (
          <ShopActions order={order} queuedEdit={queuedEdit} />
        ) : (
          <DistributorMoves key={order.id} order={order} />
        ))
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            {queuedEdit ? <QueuedEdit entry={queuedEdit} /> : null}
            <Card>
              <OrderSummary order={order} role={role} />
              {isShop ? null : <AdjustButton order={order} variant="outline" />}
            </Card>
            <Card>
              <Text variant="cardTitle" role="heading" aria-level={2}>
                Timeline
              </Text>
              <Timeline order={order} viewerUid={uid} />
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
