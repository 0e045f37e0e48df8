import { useState } from 'react';
import { linesDiffer } from '@rules/planning/schedule-change';
import { weekOf } from '@rules/planning/schedule-week';
import { rhythmOf } from '@rules/planning/schedule-words';
import { daysTitle } from '../standing/words';
import { LinesForm } from './LinesForm';
import { SlotAndWeekdays } from './SlotAndWeekdays';

/** A standing order's slot, weekdays and usual lines. */
export function UsualForm({ standingOrder, inputs, actions, ...form }) {
  const [start] = useState(standingOrder);
  const [timing, setTiming] = useState({ slot: start.slot, weekdays: start.weekdays });
  // Only what was touched is sent, so that a change made meanwhile on another phone stays.
  const retimed = {
    ...(timing.slot !== start.slot && { slot: timing.slot }),
    ...(timing.weekdays.join() !== start.weekdays.join() && { weekdays: timing.weekdays }),
  };
  const otherDays = weekOf({ ...standingOrder, ...timing }).flatMap((group) =>
    group.isUsual ? [] : group.weekdays,
  );

  async function save(lines, leave) {
    const fields = { ...retimed, ...(linesDiffer(start.lines, lines) && { lines }) };
    if (Object.keys(fields).length === 0 || (await actions.edit(fields))) leave();
  }

  return (
    <LinesForm
      {...form}
      first={start.lines}
      earlier={standingOrder.lines}
      earlierLabel="now"
      hasOtherChanges={Object.keys(retimed).length > 0}
      onSave={save}
    >
      <SlotAndWeekdays
        calendar={inputs.calendar}
        value={timing}
        onChange={setTiming}
        sentence={
          otherDays.length > 0
            ? `${rhythmOf(timing)}. The quantities below are not for ${daysTitle(otherDays)}.`
            : rhythmOf(timing)
        }
      />
    </LinesForm>
  );
}
