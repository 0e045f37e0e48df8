import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { DatePicker } from '@/components/pickers/DatePicker';
import { Divider } from '@/components/layout/Divider';
import { Row } from '@/components/layout/Row';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { useCloseDate, useReopenDate } from '@/store/api/calendar';
import { useSummary } from '@/store/api/orders';
import { dateLabel } from '@rules/dates';
import { countOf } from '@rules/text';

/** Closing and reopening a date each take effect at once. `onClosed(date)` follows a date that was `picked`. */
export function ClosedDates({ closedDates, today, picked, onPick, onClosed, onClear }) {
  const [closeDate] = useCloseDate();
  const [reopenDate] = useReopenDate();
  const { data: summary } = useSummary();
  // By date, as several may be on their way at once: `{ busy }`, or `{ error, wasClosed }`.
  const [tries, setTries] = useState({});

  const openOrdersOn = (date) =>
    summary?.openDays.reduce((sum, day) => sum + (day.date === date ? day.pending + day.confirmed : 0), 0);

  async function attempt(date, send) {
    const note = (state) => setTries((others) => ({ ...others, [date]: state }));
    note({ busy: true });
    const { error } = await send();
    note({ error, wasClosed: closedDates.includes(date) });
    return !error;
  }

  // A try whose reply was lost may turn out to have worked.
  const failures = Object.entries(tries).filter(
    ([date, { error, wasClosed }]) => error && wasClosed === closedDates.includes(date),
  );

  async function close(date) {
    if (await attempt(date, () => closeDate({ date }))) await onClosed(date);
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
          onChange={onPick}
        />
        {picked ? (
          <Button
            title={`Close ${dateLabel(picked)}`}
            busy={tries[picked]?.busy}
            onPress={() => close(picked)}
          />
        ) : null}
        {failures.map(([date, { error }]) => (
          <Banner key={date} kind="error" title={dateLabel(date)} text={error.message} />
        ))}
        {closedDates
          .filter((date) => date >= today)
          .map((date) => (
            <ClosedDate
              key={date}
              date={date}
              openOrders={openOrdersOn(date)}
              busy={tries[date]?.busy}
              onReopen={() => attempt(date, () => reopenDate(date))}
              onClear={() => onClear(date)}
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
