import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { NoticeList } from '@/components/connected/NoticeList';
import { DatePill } from '@/components/pickers/DatePill';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { useOpen } from '@/hooks/useOpen';
import { PushOffer } from '@/screens/common/account/PushOffer';
import { VerifyOffer } from '@/screens/common/account/VerifyOffer';
import { WebAppOffers } from '@/screens/common/web-app/WebAppOffers';
import { useDashboard, useKeepDayOrders } from '@/store/api/orders';
import { UnsentBanner } from '../order-for-shop/UnsentBanner';
import { useOpeningSlot } from '../orders/useOpeningSlot';
import { Counters } from './Counters';
import { HoursOffer } from './HoursOffer';
import { OrderedSoFar } from './OrderedSoFar';
import { Quantities } from './Quantities';
import { TomorrowPointer } from './TomorrowPointer';
import { useOnSlotClosing } from './useOnSlotClosing';
import { WeekChart } from './WeekChart';

export function DashboardScreen() {
  const open = useOpen();
  const { calendar, openDays, suggested } = useOpeningSlot();
  // The app starts here, so Orders opens at once, and has its day even if the signal goes first.
  useKeepDayOrders(suggested?.date, { skip: !suggested });
  const today = calendar.data?.today;
  // Null stands for today, so that a dashboard left open follows midnight.
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const dashboard = useDashboard(date, { skip: !date });
  // Nothing more is likely in a closed slot.
  useOnSlotClosing(calendar.data, date, dashboard.refetch);
  const query = date ? dashboard : calendar;

  return (
    <Screen
      title="Dashboard"
      action={
        <DatePill value={date} today={today} onChange={(day) => setPicked(day === today ? null : day)} />
      }
      scroll
      onRefresh={query.refetch}
    >
      <UnsentBanner />
      {calendar.data?.closedDates.includes(date) ? (
        <Banner kind="neutral" text="You are closed on this date, so shops cannot order for it." />
      ) : null}
      <QueryState query={query} rows={5}>
        {(figures) => (
          <>
            {date === today && figures.total === 0 ? (
              <TomorrowPointer today={today} openDays={openDays} onPick={setPicked} />
            ) : null}
            <Counters date={date} counts={figures} />
            <NoticeList />
            <VerifyOffer />
            <PushOffer />
            <HoursOffer />
            <WebAppOffers hasOrders={figures.total > 0} />
            <Quantities figures={figures} />
            <OrderedSoFar figures={figures} today={today} />
            <Card>
              <Text variant="cardTitle" role="heading" aria-level={2}>
                Delivered, last 7 days
              </Text>
              <WeekChart week={figures.week} />
            </Card>
            <Button
              variant="neutral"
              icon="time-outline"
              title="Order history"
              onPress={() => open('History')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
