import { dateLabel, dayAndMonth, nearDayName } from '@rules/dates';
import { radius } from '@/constants/theme';
import { DatePicker } from './DatePicker';
import { Pill } from '../forms/Pill';

export function DatePill({ label = 'Date', value, today, placeholder = label, selected, style, ...rest }) {
  const nearDay = value && nearDayName(value, today);
  const title = nearDay ? `${nearDay}, ${dayAndMonth(value)}` : value && dateLabel(value);
  return (
    <DatePicker label={label} value={value} style={[{ borderRadius: radius.round }, style]} {...rest}>
      <Pill icon="calendar-outline" title={title || placeholder} selected={selected} chevron />
    </DatePicker>
  );
}
