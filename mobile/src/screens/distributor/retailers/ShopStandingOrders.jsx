import { dayAndMonth } from '@rules/dates';
import { pauseLabel } from '@rules/schedule-words';
import { listOf } from '@rules/text';
import { Card } from '@/components/layout/Card';
import { QueryState } from '@/components/feedback/QueryState';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { useUser } from '@/hooks/useUser';
import { StandingOrderRows } from '@/screens/common/standing/StandingOrderRows';
import { useCalendar } from '@/store/api/calendar';
import { useStandingOrders } from '@/store/api/standingOrders';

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

/** A distributor's view of one shop's standing orders. */
export function ShopStandingOrders({ retailerUid }) {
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
