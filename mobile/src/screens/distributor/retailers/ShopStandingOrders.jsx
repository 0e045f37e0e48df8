import { StyleSheet } from 'react-native';
import { dayAndMonth } from '@rules/dates';
import { weekOf } from '@rules/planning/schedule-week';
import { holidayLabel, pauseLabel } from '@rules/planning/schedule-words';
import { isOffered } from '@rules/slots';
import { compareText } from '@rules/sorting';
import { listOf } from '@rules/text';
import { Text } from '@/components/base/Text';
import { Banner } from '@/components/feedback/Banner';
import { QueryState } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { slotLook } from '@/constants/looks';
import { space } from '@/constants/theme';
import { StandingOrderList } from '@/screens/common/standing/StandingOrderList';
import { useScheduleInputs } from '@/screens/common/standing/useSchedules';
import { WeekLines } from '@/screens/common/standing/WeekLines';
import { daysTitle } from '@/screens/common/standing/words';

function exceptionsOf(standingOrder, calendar) {
  const { paused, slot, skipDates, overrides } = standingOrder;
  if (paused) return [pauseLabel(standingOrder)];
  if (!isOffered(calendar, slot)) return [`Stopped, as you do not deliver in the ${slot}`];
  const near = (dates) =>
    listOf(dates.filter((date) => calendar.days.some((day) => day.date === date)).map(dayAndMonth));
  const [skipped, changed] = [near(skipDates), near(overrides.map(({ date }) => date))];
  return [skipped && `Skips ${skipped}`, changed && `Other quantities on ${changed}`].filter(Boolean);
}

function StandingOrderCard({ standingOrder, inputs }) {
  const exceptions = exceptionsOf(standingOrder, inputs.calendar);
  return (
    <Card rows>
      {weekOf(standingOrder).map(({ weekdays, lines }) => (
        <WeekLines
          key={weekdays[0]}
          title={`${slotLook(standingOrder.slot).label} · ${daysTitle(weekdays)}`}
          lines={lines}
          itemsById={inputs.itemsById}
        />
      ))}
      {exceptions.length > 0 ? (
        <Text variant="chip" color="notice" style={styles.exceptions}>
          {exceptions.join('. ')}
        </Text>
      ) : null}
    </Card>
  );
}

function Holidays({ inputs: { holidays, calendar } }) {
  const ahead = holidays.filter(({ to }) => to >= calendar.today).sort((a, b) => compareText(a.from, b.from));
  return ahead.length > 0 ? (
    <Banner icon="airplane-outline" title="Shop holiday" text={ahead.map(holidayLabel).join('\n')} />
  ) : null;
}

function ReadOnly({ retailerUid }) {
  const query = useScheduleInputs({ retailerUid });
  return (
    <>
      {query.data ? <Holidays inputs={query.data} /> : null}
      <SectionTitle title="Standing orders" />
      <QueryState query={query} rows={1}>
        {(inputs) =>
          inputs.standingOrders.length > 0 ? (
            inputs.standingOrders.map((standingOrder) => (
              <StandingOrderCard key={standingOrder.id} standingOrder={standingOrder} inputs={inputs} />
            ))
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

/** A shop's holidays and standing orders. The distributor keeps those of a listed shop, and only reads any other's. */
export function ShopStandingOrders({ connection: { retailerUid, listed, status } }) {
  const List = listed && status === 'accepted' ? StandingOrderList : ReadOnly;
  return <List retailerUid={retailerUid} />;
}

const styles = StyleSheet.create({ exceptions: { paddingBottom: space.md } });
