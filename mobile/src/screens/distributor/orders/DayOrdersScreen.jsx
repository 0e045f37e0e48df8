import { IconButton } from '@/components/buttons/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { DatePill } from '@/components/pickers/DatePill';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useLargeText } from '@/components/base/useLargeText';
import { useNarrowScreen } from '@/components/base/useNarrowScreen';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { isOpenOrder } from '@rules/order-status';
import { UnsentBanner } from '../order-for-shop/UnsentBanner';
import { daysWaiting } from './attention';
import { BulkBar, SelectionBar } from './BulkBar';
import { DayFilters } from './DayFilters';
import { DayList } from './DayList';
import { DayTools } from './DayTools';
import { OtherDays } from './OtherDays';
import { useDayList } from './useDayList';
import { NO_FILTERS, useDayView } from './useDayView';
import { useKeyboardShown } from './useKeyboardShown';

export function DayOrdersScreen() {
  // Under large text or on a small phone, filters that stayed in place would leave no room for the orders.
  const [isLargeText, isNarrow] = [useLargeText(), useNarrowScreen()];
  const filtersScroll = isLargeText || isNarrow;
  const open = useOpen();
  const day = useDayView();
  const list = useDayList(day);
  // On a small phone, the bar and the keyboard together would leave no room for the search's results.
  const typing = useKeyboardShown() && day.search !== '';
  const { date, slot, status, calendar, openDays = [], show } = day;
  const { matching, selection, bulk } = list;
  const today = calendar?.today;
  const elsewhere = selection.active || bulk.report || !today ? [] : daysWaiting(openDays, date, today);
  const hasWork = matching.some(isOpenOrder);

  const action = (
    <Row gap={space.xs}>
      <DatePill value={date} today={today} onChange={(value) => show({ date: value, slot: undefined })} />
      <IconButton
        outlined
        icon="add"
        color="accent"
        label="Order for a shop"
        onPress={() => open('OrderForm', { date, slot })}
      />
    </Row>
  );

  const filters = (
    <>
      <UnsentBanner />
      <DayFilters
        orders={list.searched}
        loaded={Boolean(day.query.data)}
        slot={slot}
        status={status}
        search={day.search}
        book={day.book}
        round={day.round}
        onShow={show}
      />
      {list.all.length > 0 ? (
        <DayTools orders={matching} day={day} areas={list.areas} selection={selection} />
      ) : null}
    </>
  );

  // What a move leaves may be a few rows among hundreds.
  const showLeft =
    !status && matching.some((order) => order.status === 'pending')
      ? { label: 'Show pending', onPress: () => show({ status: 'pending' }) }
      : undefined;

  const footer = (elsewhere.length > 0 || bulk.report || selection.active || hasWork) && (
    <>
      {elsewhere.length > 0 ? <OtherDays days={elsewhere} today={today} onOpen={show} /> : null}
      {bulk.report ? <Banner {...bulk.report} action={showLeft} onDismiss={bulk.dismissReport} /> : null}
      {selection.active ? <SelectionBar selection={selection} bulk={bulk} /> : null}
      {!selection.active && hasWork ? (
        <BulkBar orders={matching} marksOf={list.marksOf} isDue={list.isDue} bulk={bulk} />
      ) : null}
    </>
  );

  return (
    <Screen title="Orders" action={action} toolbar={!filtersScroll && filters} footer={!typing && footer}>
      <DayList
        list={list}
        header={filtersScroll && filters}
        empty={
          <QueryState query={day.query} rows={6}>
            <NoOrders day={day} list={list} />
          </QueryState>
        }
      />
    </Screen>
  );
}

function NoOrders({ day, list }) {
  const open = useOpen();
  const { slot, show } = day;

  if (list.all.length === 0) {
    const action = { label: 'See past orders', onPress: () => open('History') };
    const text = 'They appear here as soon as shops send them.';
    return <EmptyState icon="receipt-outline" title="No orders for this day" text={text} action={action} />;
  }
  if (list.all.some((order) => order.slot === slot)) {
    const action = { label: 'Clear filters', onPress: () => show(NO_FILTERS) };
    return <EmptyState icon="search-outline" title="No orders match" action={action} />;
  }
  const other = list.all[0].slot;
  const action = { label: `See the ${other} orders`, onPress: () => show({ slot: other }) };
  return <EmptyState icon="receipt-outline" title={`No ${slot} orders`} action={action} />;
}
