import { dayAndMonth } from '@rules/dates';
import { outlookOf, pauseLabel } from '@rules/schedule-words';
import { listOf } from '@rules/text';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryState } from '@/components/QueryState';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useUser';
import { useOpen } from '@/navigation/useOpen';
import { useSchedules } from '@/screens/retailer/standing/useSchedules';
import { useCalendar } from '@/store/api/calendar';
import { useStandingOrders } from '@/store/api/standingOrders';
import { StandingOrderRows } from './StandingOrderRows';

function OwnList({ distributorUid }) {
  const open = useOpen();
  const query = useSchedules(distributorUid);
  const add = () => open('OrderForm', { distributorUid, repeat: true });
  const { standingOrders, facts } = query.data ?? {};
  if (standingOrders?.length === 0 && !facts.connected) return null;

  const mayAddAnother = standingOrders?.length > 0 && facts.connected;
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
              noteFor={(standingOrder) => outlookOf(standingOrder, facts)}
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

function exceptionsOf(standingOrder, calendar) {
  if (standingOrder.paused) return pauseLabel(standingOrder);
  const isNear = (date) => calendar?.days.some((day) => day.date === date);
  return [
    ['Skips', standingOrder.skipDates.filter(isNear)],
    ['Other quantities on', standingOrder.overrides.map(({ date }) => date).filter(isNear)],
  ]
    .filter(([, dates]) => dates.length > 0)
    .map(([words, dates]) => `${words} ${listOf(dates.map(dayAndMonth))}`)
    .join('. ');
}

function ShopsList({ retailerUid }) {
  const query = useStandingOrders(retailerUid);
  const { data: calendar } = useCalendar(useUser().uid);
  return (
    <>
      <SectionTitle title="Standing orders" />
      <QueryState query={query} rows={1}>
        {(standingOrders) =>
          standingOrders.length > 0 ? (
            <StandingOrderRows
              standingOrders={standingOrders}
              noteFor={(standingOrder) => exceptionsOf(standingOrder, calendar)}
            />
          ) : (
            <Card>
              <Text color="secondary">This shop has no standing orders.</Text>
            </Card>
          )
        }
      </QueryState>
    </>
  );
}

/** A shop's own standing orders with `distributorUid`, or a distributor's view of those of `retailerUid`. */
export function StandingOrderList({ distributorUid, retailerUid }) {
  return retailerUid ? <ShopsList retailerUid={retailerUid} /> : <OwnList distributorUid={distributorUid} />;
}
