import { dateLabel, isDate } from '@rules/dates';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { GoneStandingOrder } from '../standing/GoneStandingOrder';
import { useSchedule } from '../standing/useSchedules';
import { useStandingActions } from '../standing/useStandingActions';
import { OneDayForm } from './OneDayForm';
import { OtherDaysForm } from './OtherDaysForm';
import { usePastOrders } from './usePastOrders';
import { UsualForm } from './UsualForm';

function titleFor({ date, otherDays }) {
  if (isDate(date)) return `Change ${dateLabel(date)}`;
  return otherDays ? 'Other quantities' : 'Edit standing order';
}

function Form({ standingOrder, inputs, params }) {
  const actions = useStandingActions({ standingOrder, inputs });
  const shared = {
    standingOrder,
    actions,
    title: titleFor(params),
    itemsById: inputs.itemsById,
    currency: standingOrder.currency,
    pastOrders: usePastOrders(standingOrder, inputs),
    busy: Boolean(actions.busy),
  };
  if (isDate(params.date)) return <OneDayForm {...shared} inputs={inputs} date={params.date} />;
  if (params.otherDays) return <OtherDaysForm {...shared} weekday={Number(params.otherDays)} />;
  return <UsualForm {...shared} inputs={inputs} />;
}

/**
 * Edits a standing order. With a `date` it edits that one day, and with `otherDays` the quantities of some weekdays:
 * "new", or one of them, such as "0" for Sunday.
 */
export function StandingOrderFormScreen({ route: { params } }) {
  const query = useSchedule(params.standingOrderId);
  if (query.data) return <Form key={JSON.stringify(params)} {...query.data} params={params} />;
  return (
    <Screen title={titleFor(params)} back scroll>
      <QueryState query={query}>
        <GoneStandingOrder />
      </QueryState>
    </Screen>
  );
}
