import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { DatePicker } from '@/components/pickers/DatePicker';
import { Divider } from '@/components/layout/Divider';
import { FieldError } from '@/components/forms/FieldError';
import { Row } from '@/components/layout/Row';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { useSaveOrderingHours } from '@/store/api/calendar';
import { useSummary } from '@/store/api/orders';
import { dateLabel } from '@rules/dates';
import { countOf } from '@rules/text';
import { useClearDate } from './useClearDate';

/** Closing and reopening a date each take effect at once. */
export function ClosedDates({ ordering, today }) {
  const [saveOrdering, { isLoading, error }] = useSaveOrderingHours();
  const { data: summary } = useSummary();
  const offerToClear = useClearDate();
  const [picked, setPicked] = useState(null);
  const { morning, evening } = ordering;
  const dates = ordering.closedDates.filter((date) => date >= today);
  const save = (closedDates) => saveOrdering({ morning, evening, closedDates });

  const openOrdersOn = (date) =>
    summary?.openDays.reduce((sum, day) => sum + (day.date === date ? day.pending + day.confirmed : 0), 0);

  async function close() {
    if ((await save([...dates, picked])).error) return;
    setPicked(null);
    await offerToClear(picked);
  }

  return (
    <>
      <SectionTitle title="Closed dates" />
      <Card>
        <DatePicker
          label="Date to close"
          value={picked}
          min={today}
          hint="No new orders, and no standing orders."
          onChange={setPicked}
        />
        {picked ? <Button title={`Close ${dateLabel(picked)}`} busy={isLoading} onPress={close} /> : null}
        <FieldError>{error?.message}</FieldError>
        {dates.map((date) => (
          <ClosedDate
            key={date}
            date={date}
            openOrders={openOrdersOn(date)}
            busy={isLoading}
            onReopen={() => save(dates.filter((other) => other !== date))}
            onClear={() => offerToClear(date)}
          />
        ))}
      </Card>
    </>
  );
}

const ClosedDate = ({ date, openOrders, busy, onReopen, onClear }) => (
  <>
    <Divider />
    <Row between wrap>
      <Text variant="cardTitle">{dateLabel(date)}</Text>
      <Button
        variant="link"
        title="Reopen"
        label={`Reopen ${dateLabel(date)}`}
        disabled={busy}
        onPress={onReopen}
      />
    </Row>
    {openOrders > 0 ? (
      <Banner
        text={`${countOf(openOrders, 'order')} still open`}
        action={{ label: 'Reject or cancel', onPress: onClear }}
      />
    ) : null}
  </>
);
