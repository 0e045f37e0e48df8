import { Banner } from '@/components/feedback/Banner';
import { dateAfter } from '@rules/dates';

/** For a today without orders: leads to tomorrow, if the summary's `openDays` has some for it. */
export function TomorrowPointer({ today, openDays = [], onPick }) {
  const tomorrow = dateAfter(today, 1);
  const count = openDays
    .filter(({ date }) => date === tomorrow)
    .reduce((sum, day) => sum + day.pending + day.confirmed, 0);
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
