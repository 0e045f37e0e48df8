import { outlookOf } from '@rules/schedule-words';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { QueryState } from '@/components/feedback/QueryState';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { useOpen } from '@/hooks/useOpen';
import { StandingOrderRows } from './StandingOrderRows';
import { useSchedules } from './useSchedules';

/** A shop's own standing orders with one distributor. */
export function StandingOrderList({ distributorUid }) {
  const open = useOpen();
  const query = useSchedules(distributorUid);
  const add = () => open('OrderForm', { distributorUid, repeat: true });
  const { standingOrders, inputs } = query.data ?? {};
  if (standingOrders?.length === 0 && !inputs.connected) return null;

  const mayAddAnother = standingOrders?.length > 0 && inputs.connected;
  return (
    <>
      <SectionTitle
        title="Standing orders"
        action={
          mayAddAnother ? (
            <Button variant="link" icon="add" title="Add" label="Add a standing order" onPress={add} />
          ) : null
        }
      />
      <QueryState query={query} rows={1}>
        {() =>
          standingOrders.length > 0 ? (
            <StandingOrderRows
              standingOrders={standingOrders}
              noteFor={(standingOrder) => outlookOf(standingOrder, inputs)}
              onOpen={(standingOrderId) => open('StandingOrder', { standingOrderId })}
            />
          ) : (
            <Card>
              <Text color="secondary">
                Need the same milk each day? Set it once, and it is ordered for you.
              </Text>
              <Button variant="outline" icon="repeat" title="Add a standing order" onPress={add} />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
