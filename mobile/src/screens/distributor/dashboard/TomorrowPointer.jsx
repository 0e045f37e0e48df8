import { Banner } from '@/components/feedback/Banner';
import { dateAfter } from '@rules/dates';
import { sumOf } from '@rules/sums';

/** For a today without orders: leads to tomorrow, if the summary's `openDays` has some for it. */
export function TomorrowPointer({ today, openDays = [], onPick }) {
  const tomorrow = dateAfter(today, 1);
  const slots = openDays.filter(({ date }) => date === tomorrow);
  const count = sumOf(slots, (slot) => slot.pending + slot.confirmed);
  return count > 0 ? (
    <Banner
      kind="info"
      icon="calendar-outline"
      text={
        count === 1
          ? 'Nothing for today. Tomorrow has 1 order.'
          : `Nothing for today. Tomorrow has ${count} orders.`
      }
      action={{ label: 'See tomorrow', onPress: () => onPick(tomorrow) }}
    />
  ) : null;
}
