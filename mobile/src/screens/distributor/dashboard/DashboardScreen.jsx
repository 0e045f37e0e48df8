import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { NoticeList } from '@/components/connected/NoticeList';
import { DatePill } from '@/components/DatePill';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useDashboard } from '@/store/api/orders';
import { QuantityTable } from '../QuantityTable';
import { Counters } from './Counters';
import { HoursOffer } from './HoursOffer';
import { WeekChart } from './WeekChart';

const BY_SLOT = [
  { key: 'morning', title: 'Morning', width: 52 },
  { key: 'evening', title: 'Evening', width: 52 },
  { key: 'quantity', title: 'Total', width: 48, strong: true },
];

export function DashboardScreen() {
  const calendar = useCalendar(useUser().uid);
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
      <NoticeList />
      {calendar.data?.closedDates.includes(date) ? (
        <Banner kind="neutral" text="You are closed on this date, so shops cannot order for it." />
      ) : null}
      <QueryState query={query} rows={5}>
        {(figures) => (
          <>
            <Counters date={date} counts={figures} />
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
