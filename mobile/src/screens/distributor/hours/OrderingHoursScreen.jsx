import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useUser } from '@/hooks/useUser';
import { useCalendar, useOrderingHours, useSaveOrderingHours } from '@/store/api/calendar';
import { SLOTS, closingProblem } from '@rules/slots';
import { ClosedDates } from './ClosedDates';
import { ClosingTime } from './ClosingTime';

export function OrderingHoursScreen() {
  const { uid, timeZone } = useUser();
  const ordering = useOrderingHours();
  const calendar = useCalendar(uid);
  const [saveOrdering, { isLoading, error }] = useSaveOrderingHours();
  const [edits, setEdits] = useState({});
  const hasChanges = Object.keys(edits).length > 0;
  const leave = useLeaveGuard(hasChanges);
  const today = calendar.data?.today;
  const draft = { ...ordering.data, ...edits };

  async function save() {
    const { morning, evening, closedDates } = draft;
    if ((await saveOrdering({ morning, evening, closedDates })).error) return;
    showToast({ text: 'Ordering hours saved' });
    leave();
  }

  const footer = hasChanges && (
    <>
      {error ? <Banner kind="error" text={error.message} /> : null}
      <Button
        title="Save hours"
        busy={isLoading}
        disabled={SLOTS.some((slot) => closingProblem(slot, draft[slot]))}
        onPress={save}
      />
    </>
  );

  return (
    <Screen title="Ordering hours" back scroll footer={footer}>
      <QueryState query={today ? ordering : calendar}>
        {(saved) => (
          <>
            <Text variant="meta">{`Times are in your zone, ${timeZone}. Orders already placed stay as they are.`}</Text>
            {SLOTS.map((slot) => (
              <ClosingTime
                key={slot}
                slot={slot}
                value={draft[slot]}
                onChange={(closing) => setEdits({ ...edits, [slot]: closing })}
              />
            ))}
            <ClosedDates ordering={saved} today={today} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
