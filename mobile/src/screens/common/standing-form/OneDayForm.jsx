import { useState } from 'react';
import { dateLabel } from '@rules/dates';
import { wantedLines } from '@rules/order-changes';
import { bringsMilk, overrideOn, repetitionOn, usualOn, wantedOn } from '@rules/planning/schedule';
import { linesDiffer } from '@rules/planning/schedule-change';
import { Banner } from '@/components/feedback/Banner';
import { LinesForm } from './LinesForm';

/** One date's quantities. */
export function OneDayForm({ standingOrder, inputs, actions, date, ...form }) {
  const repetition = repetitionOn(standingOrder, date, inputs);
  const comes = Boolean(repetition) && bringsMilk(repetition);
  const order = comes && repetition.state === 'ordered' ? repetition.order : undefined;
  // A day whose order is made starts from that order, which may have been edited since.
  const [first] = useState(order ? wantedLines(order) : wantedOn(standingOrder, date));
  const usual = usualOn(standingOrder, date);
  const { slot } = order ?? standingOrder;

  async function save(lines, leave) {
    if (comes && !linesDiffer(first, lines)) return leave();
    // A stopped day is asked for even as it stands, since what stopped it may be over.
    const saved = comes
      ? await actions.changeDay(date, lines)
      : await actions.orderDay(date, linesDiffer(usual, lines) ? lines : null);
    return saved && leave();
  }

  async function undo(leave) {
    if (await actions.undoChange(date)) leave();
  }

  return (
    <LinesForm
      {...form}
      first={first}
      earlier={usual}
      earlierLabel="usually"
      order={order}
      mustBringMilk={!order}
      onSave={save}
      reset={overrideOn(standingOrder, date) && { title: 'Use the usual quantities', onPress: undo }}
    >
      <Banner kind="info" text={`For the ${slot} of ${dateLabel(date)} only. Other days stay the same.`} />
    </LinesForm>
  );
}
