import { dateLabel, dayAndMonth, nearDayName } from '@rules/dates';
import { DatePicker } from './DatePicker';
import { Pill } from './Pill';

export function DatePill({ label = 'Date', value, today, placeholder = label, selected, ...rest }) {
  const nearDay = value && nearDayName(value, today);
  const title = nearDay ? `${nearDay}, ${dayAndMonth(value)}` : value && dateLabel(value);
  return (
    <DatePicker label={label} value={value} {...rest}>
      <Pill icon="calendar-outline" title={title || placeholder} selected={selected} chevron />
    </DatePicker>
  );
}
