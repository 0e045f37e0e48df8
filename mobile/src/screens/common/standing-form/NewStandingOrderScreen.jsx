import { useState } from 'react';
import { dateLabel } from '@rules/dates';
import { clashingStandingOrder } from '@rules/planning/schedule';
import { firstFreeDay } from '@rules/planning/schedule-week';
import { WEEK, rhythmOf, weekdaysLabel } from '@rules/planning/schedule-words';
import { offeredSlots } from '@rules/slots';
import { sortedUnique } from '@rules/sorting';
import { usualLines, usualSlots } from '@rules/usual';
import { Banner } from '@/components/feedback/Banner';
import { QueryState } from '@/components/feedback/QueryState';
import { showToast } from '@/components/feedback/toast';
import { Screen } from '@/components/layout/Screen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpen } from '@/hooks/useOpen';
import { useUser } from '@/hooks/useUser';
import { useConnections } from '@/store/api/connections';
import { useAddStandingOrder } from '@/store/api/standingOrders';
import { NoDistributor } from '../connections/NoDistributor';
import { useExplainRefusal } from '../standing/outcome';
import { useScheduleInputs } from '../standing/useSchedules';
import { LinesForm } from './LinesForm';
import { SlotAndWeekdays } from './SlotAndWeekdays';
import { usePastOrders } from './usePastOrders';

const TITLE = 'New standing order';
const NEEDS_CONNECTION = 'You are offline. Starting a standing order here needs a connection.';
const NONE = [];

/** The shop's usual slot, on every weekday that no standing order has. If there is no such day, the other slot. */
function firstTiming({ calendar, standingOrders }, pastOrders) {
  const offered = offeredSlots(calendar);
  const slots = [...usualSlots(pastOrders).filter((slot) => offered.includes(slot)), ...offered];
  const isFree = (slot) => (day) => !clashingStandingOrder(standingOrders, { slot, weekdays: [day] });
  const timings = slots.map((slot) => ({ slot, weekdays: sortedUnique(WEEK.filter(isFree(slot))) }));
  return (
    timings.find(({ weekdays }) => weekdays.length > 0) ?? { slot: slots[0], weekdays: sortedUnique(WEEK) }
  );
}

function Form({ party, inputs, currency }) {
  const open = useOpen();
  const explain = useExplainRefusal();
  const isOffline = useIsOffline();
  const [add, { isLoading, isSuccess }] = useAddStandingOrder();
  const pastOrders = usePastOrders(party, inputs);
  const [start] = useState(() => firstTiming(inputs, pastOrders));
  const [timing, setTiming] = useState(start);
  const startsOn = firstFreeDay(timing, inputs);
  // While it is being saved, the one that it would clash with is itself.
  const clash = !isLoading && !isSuccess && clashingStandingOrder(inputs.standingOrders, timing);

  async function save(lines, leave) {
    if (isOffline) return showToast({ kind: 'error', text: NEEDS_CONNECTION });
    const { data, error } = await add({ ...party, ...timing, lines, startsOn: startsOn ?? undefined });
    if (error) return explain(error);
    showToast({ text: 'Standing order started' });
    leave();
    return open('StandingOrder', { standingOrderId: data.id });
  }

  return (
    <LinesForm
      title={TITLE}
      itemsById={inputs.itemsById}
      currency={currency}
      first={NONE}
      earlier={usualLines(pastOrders, start.slot)}
      pastOrders={pastOrders}
      hasOtherChanges={timing !== start}
      mustBringMilk
      saveTitle="Start"
      busy={isLoading}
      onSave={save}
    >
      <SlotAndWeekdays
        calendar={inputs.calendar}
        value={timing}
        onChange={setTiming}
        sentence={
          startsOn
            ? `${rhythmOf(timing)}. It starts on ${dateLabel(startsOn)}, the first of those days that is free.`
            : `${rhythmOf(timing)}. None of those days is free in the next 14, so it starts later.`
        }
      />
      {clash ? (
        <Banner
          text={`There is already a standing order for the ${clash.slot}: ${weekdaysLabel(clash.weekdays)}. For other quantities on some of its days, change that one.`}
          action={{ label: 'Open it', onPress: () => open('StandingOrder', { standingOrderId: clash.id }) }}
        />
      ) : null}
    </LinesForm>
  );
}

/** A shop opens this with a `distributorUid`, and a distributor with a listed shop's `retailerUid`. */
export function NewStandingOrderScreen({ route }) {
  const { distributorUid, retailerUid } = route.params;
  const user = useUser();
  const isShop = user.role === 'retailer';
  const party = isShop ? { distributorUid } : { retailerUid };
  const query = useScheduleInputs(party);
  const { data: connections } = useConnections(undefined, { skip: !isShop });
  const seller = isShop ? connections?.find((each) => each.distributorUid === distributorUid) : user;
  if (query.data?.connected) return <Form party={party} inputs={query.data} currency={seller.currency} />;
  return (
    <Screen title={TITLE} back scroll>
      <QueryState query={query}>
        <NoDistributor />
      </QueryState>
    </Screen>
  );
}
