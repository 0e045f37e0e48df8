import { WeekdayChips } from '@/components/forms/WeekdayChips';
import { showToast } from '@/components/feedback/toast';

/** Weekday chips that always keep at least one day. */
export function WeekdayChoice({ value, onChange }) {
  const choose = (weekdays) =>
    weekdays.length > 0 ? onChange(weekdays) : showToast({ kind: 'info', text: 'Keep at least one day' });
  return <WeekdayChips value={value} onChange={choose} />;
}
