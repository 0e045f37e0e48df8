import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { QueryState } from '@/components/feedback/QueryState';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { slotLook } from '@/constants/looks';
import { dateLabel } from '@rules/dates';
import { isOffered } from '@rules/slots';
import { listOf } from '@rules/text';

function SlotHours({ slot, hours }) {
  const { daysBefore, time } = hours[slot];
  const deadline = `${time === '24:00' ? 'midnight' : time} ${daysBefore ? 'the day before' : 'on the day'}`;
  const { icon, label } = slotLook(slot);
  return isOffered({ hours }, slot) ? (
    <ListRow icon={icon} title={label} subtitle={`Order by ${deadline}`} />
  ) : (
    <ListRow icon={icon} tone="neutral" title={label} subtitle="Not offered" />
  );
}

function ClosedDates({ closedDates, today }) {
  const ahead = closedDates.filter((date) => date >= today).sort();
  if (ahead.length === 0) return null;
  return (
    <>
      <Divider />
      <ListRow
        icon="calendar-outline"
        tone="neutral"
        title="Closed"
        subtitle={listOf(ahead.map(dateLabel))}
      />
    </>
  );
}

/** `query` is the distributor's calendar. */
export function OrderingHours({ query }) {
  return (
    <>
      <SectionTitle title="Ordering hours" />
      <QueryState query={query} rows={1}>
        {({ hours, closedDates, today }) => (
          <Card rows>
            <SlotHours slot="morning" hours={hours} />
            <Divider />
            <SlotHours slot="evening" hours={hours} />
            <ClosedDates closedDates={closedDates} today={today} />
          </Card>
        )}
      </QueryState>
    </>
  );
}
