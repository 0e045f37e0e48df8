import { useState } from 'react';
import { linesDiffer } from '@rules/planning/schedule-change';
import { weekOf } from '@rules/planning/schedule-week';
import { Text } from '@/components/base/Text';
import { WeekdayChips } from '@/components/forms/WeekdayChips';
import { Card } from '@/components/layout/Card';
import { daysTitle } from '../standing/words';
import { LinesForm } from './LinesForm';
import { withOtherDays } from './otherDays';

function sentenceFor(chosen, added) {
  if (chosen.length === 0) return 'Choose the days that need other quantities.';
  return added.length > 0
    ? `These quantities come on ${daysTitle(chosen)}, every week. That adds ${daysTitle(added)} to this standing order.`
    : `These quantities come on ${daysTitle(chosen)}, every week.`;
}

/** Other lines for some weekdays: those that share `weekday`'s, or new ones when it has none. */
export function OtherDaysForm({ standingOrder, actions, weekday, ...form }) {
  const week = weekOf(standingOrder);
  const [start] = useState(
    week.find((group) => !group.isUsual && group.weekdays.includes(weekday)) ?? {
      weekdays: [],
      lines: standingOrder.lines,
    },
  );
  const had = start.weekdays;
  const [chosen, setChosen] = useState(had);
  const hasOtherDays = chosen.join() !== had.join();
  const added = chosen.filter((day) => !standingOrder.weekdays.includes(day));

  function problemWith(lines) {
    if (chosen.length === 0) return 'Choose at least one day';
    const isAlreadyUsual = chosen.every((day) => week[0].isUsual && week[0].weekdays.includes(day));
    return isAlreadyUsual && !linesDiffer(standingOrder.lines, lines)
      ? 'These are the usual quantities. Change at least one'
      : null;
  }

  async function send(days, lines, leave) {
    if (await actions.edit(withOtherDays(standingOrder, { had, chosen: days, lines }))) leave();
  }

  return (
    <LinesForm
      {...form}
      first={start.lines}
      earlier={standingOrder.lines}
      earlierLabel="usually"
      hasOtherChanges={hasOtherDays}
      problemWith={problemWith}
      onSave={(lines, leave) =>
        hasOtherDays || linesDiffer(start.lines, lines) ? send(chosen, lines, leave) : leave()
      }
      reset={had.length > 0 && { title: 'Use the usual quantities', onPress: (leave) => send([], [], leave) }}
    >
      <Card>
        <WeekdayChips value={chosen} onChange={setChosen} />
        <Text aria-live="polite">{sentenceFor(chosen, added)}</Text>
      </Card>
    </LinesForm>
  );
}
