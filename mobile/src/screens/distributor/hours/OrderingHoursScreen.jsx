import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/forms/FieldError';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useUser } from '@/hooks/useUser';
import { useCalendar, useOrderingHours, useSaveOrderingHours } from '@/store/api/calendar';
import { dateLabel } from '@rules/dates';
import { SLOTS, closingProblem, isOffered, offeredSlots } from '@rules/slots';
import { ClosedDates } from './ClosedDates';
import { ClosingTime } from './ClosingTime';
import { useClearDate } from './useClearDate';

export function OrderingHoursScreen() {
  const { uid, timeZone } = useUser();
  const ordering = useOrderingHours();
  const calendar = useCalendar(uid);
  const [saveOrdering, { isLoading, error }] = useSaveOrderingHours();
  const [edits, setEdits] = useState({});
  const [picked, setPicked] = useState(null);
  const offerToClear = useClearDate();
  const hasChanges = Object.keys(edits).length > 0;
  const toClose = ordering.data?.closedDates.includes(picked) ? null : picked;
  const leave = useLeaveGuard(hasChanges || Boolean(toClose));
  const today = calendar.data?.today;
  const draft = { ...ordering.data, ...edits };

  function followClosing(date) {
    setPicked((now) => (now === date ? null : now));
    return offerToClear(date);
  }

  async function save() {
    const { morning, evening } = draft;
    if ((await saveOrdering({ morning, evening, close: toClose || undefined })).error) return;
    showToast({
      text: toClose ? `Ordering hours saved, and ${dateLabel(toClose)} is closed` : 'Ordering hours saved',
    });
    if (!toClose) return leave();
    setEdits({});
    await followClosing(toClose);
  }

  const offersNone = hasChanges && offeredSlots({ hours: draft }).length === 0;
  const footer = hasChanges && (
    <>
      <FieldError>{offersNone ? 'Offer the morning, the evening or both' : null}</FieldError>
      {error ? <Banner kind="error" text={error.message} /> : null}
      {toClose ? <Text variant="meta">{`Saving also closes ${dateLabel(toClose)}.`}</Text> : null}
      <Button
        title="Save hours"
        busy={isLoading}
        disabled={offersNone || SLOTS.some((slot) => closingProblem(slot, draft[slot]))}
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
                offered={isOffered({ hours: draft }, slot)}
                wasOffered={isOffered({ hours: saved }, slot)}
                onChange={(fields) => setEdits({ ...edits, [slot]: { ...draft[slot], ...fields } })}
              />
            ))}
            <ClosedDates
              closedDates={saved.closedDates}
              today={today}
              picked={picked}
              onPick={setPicked}
              onClosed={followClosing}
              onClear={offerToClear}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
