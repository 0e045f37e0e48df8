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
import { useDashboard, useKeepDayOrders } from '@/store/api/orders';
import { UnsentBanner } from '../order-for-shop/UnsentBanner';
import { useOpeningSlot } from '../orders/useOpeningSlot';
import { QuantityTable } from '@/screens/common/quantities/QuantityTable';
import { Counters } from './Counters';
import { HoursOffer } from './HoursOffer';
import { WeekChart } from './WeekChart';

const BY_SLOT = [
  { key: 'morning', title: 'Morning', width: 48 },
  { key: 'evening', title: 'Evening', width: 48 },
  { key: 'quantity', title: 'Total', width: 44, strong: true },
];

export function DashboardScreen() {
  const open = useOpen();
  const { calendar, suggested } = useOpeningSlot();
  // The app starts here, so Orders opens at once, and has its day even if the signal goes first.
  useKeepDayOrders(suggested?.date, { skip: !suggested });
  const today = calendar.data?.today;
  // Null stands for today, so that a dashboard left open follows midnight.
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const dashboard = useDashboard(date, { skip: !date });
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
            <Counters date={date} counts={figures} />
            <NoticeList />
            <HoursOffer />
            <Panel title="Quantities">
              {figures.items.length > 0 ? (
                <QuantityTable label="Quantities" rows={figures.items} columns={BY_SLOT} />
              ) : (
                <Text color="secondary">No orders for this day</Text>
              )}
            </Panel>
            {figures.expected.length > 0 ? (
              <Panel title="Expected from standing orders">
                <Text variant="meta">Not ordered yet, and not counted above.</Text>
                <QuantityTable label="Expected quantities" rows={figures.expected} columns={BY_SLOT} />
              </Panel>
            ) : null}
            <Panel title="Delivered, last 7 days">
              <WeekChart week={figures.week} />
            </Panel>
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

const Panel = ({ title, children }) => (
  <Card>
    <Text variant="cardTitle" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </Card>
);
