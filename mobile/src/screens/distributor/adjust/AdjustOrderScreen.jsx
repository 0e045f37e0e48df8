import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { linesInParams } from '@/screens/common/orders/adjustParams';
import { useOrder } from '@/store/api/orders';
import { AdjustForm } from './AdjustForm';

export function AdjustOrderScreen({ route: { params } }) {
  const query = useOrder(params.orderId);
  return query.data ? (
    <AdjustForm key={params.orderId} order={query.data} lines={linesInParams(params)} note={params.note} />
  ) : (
    <Screen title="Adjust order" back scroll>
      <QueryState query={query} rows={3} />
    </Screen>
  );
}
