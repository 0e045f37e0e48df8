import { Fragment, useState } from 'react';
import { dateAfter } from '@rules/dates';
import { holidayProblem } from '@rules/planning/holidays';
import { LIMITS } from '@rules/limits';
import { holidayLabel } from '@rules/planning/schedule-words';
import { datesAfter } from '@rules/planning/schedule';
import { countOf } from '@rules/text';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { FieldError } from '@/components/forms/FieldError';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { TotalBar } from '@/components/layout/TotalBar';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { DatePicker } from '@/components/pickers/DatePicker';
import { HolidayList } from './HolidayList';
import { PartnerEffects } from './PartnerEffects';
import { useHolidayActions } from './useHolidayActions';

/** A new holiday's dates, or those of the `previous` one, with what they do with each distributor. */
export function HolidayForm({ partners, others, previous, today }) {
  const tomorrow = dateAfter(today, 1);
  const [start] = useState({ from: previous?.from ?? tomorrow, to: previous?.to ?? tomorrow });
  const [dates, setDates] = useState(start);
  const isChanged = dates.from !== start.from || dates.to !== start.to;
  const leave = useLeaveGuard(isChanged);
  const { save, takeBack, busy, failure } = useHolidayActions({ partners, previous, onDone: leave });
  const problem = holidayProblem(dates, today);
  const latest = dateAfter(today, LIMITS.listedDates);

  return (
    <Screen
      title="Shop holiday"
      back
      scroll
      footer={
        <>
          {failure ? <Banner kind="error" text={failure} /> : null}
          <TotalBar
            caption={problem ? null : holidayLabel(dates)}
            total={problem ? null : countOf(datesAfter(dates.from, dates.to).length + 1, 'day')}
          >
            <Button
              title={previous ? 'Save' : 'Set holiday'}
              busy={busy === 'save'}
              disabled={Boolean(problem)}
              onPress={() => (previous && !isChanged ? leave() : save(dates))}
            />
          </TotalBar>
        </>
      }
    >
      <Card>
        <DatePicker
          label="First day"
          value={dates.from}
          min={start.from < today ? start.from : today}
          max={latest}
          onChange={(from) => setDates({ from, to: dates.to < from ? from : dates.to })}
        />
        <DatePicker
          label="Last day"
          value={dates.to}
          min={today}
          max={latest}
          onChange={(to) => setDates({ ...dates, to })}
        />
        <FieldError>{problem?.message}</FieldError>
        <Text color="secondary">
          Standing orders and reminders stop on these days, and start again by themselves. Your distributors
          see the dates.
        </Text>
      </Card>
      {problem || partners.length === 0 ? null : (
        <>
          <SectionTitle title={previous ? 'What changes' : 'What it stops'} />
          <Card rows>
            {partners.map((partner, place) => (
              <Fragment key={partner.uid}>
                {place > 0 ? <Divider /> : null}
                <PartnerEffects partner={partner} holiday={dates} previous={previous} />
              </Fragment>
            ))}
          </Card>
        </>
      )}
      {previous ? (
        <Button
          variant="neutral"
          title="Take back this holiday"
          busy={busy === 'takeBack'}
          onPress={takeBack}
        />
      ) : null}
      {others.length > 0 ? (
        <>
          <SectionTitle title={previous ? 'Your other holidays' : 'Already planned'} />
          <HolidayList holidays={others} />
        </>
      ) : null}
    </Screen>
  );
}
