import { dateLabel, dayAndMonth, nearDayName } from '@rules/dates';
import { radius } from '@/constants/theme';
import { useNarrowScreen } from '../base/useNarrowScreen';
import { DatePicker } from './DatePicker';
import { Pill } from '../forms/Pill';

export function DatePill({ label = 'Date', value, today, placeholder = label, selected, style, ...rest }) {
  const nearDay = value && nearDayName(value, today);
  // Or it would not fit beside a header's title.
  const isBrief = useNarrowScreen();
  const nearTitle = nearDay && (isBrief ? nearDay : `${nearDay}, ${dayAndMonth(value)}`);
  const title = nearTitle || (value && dateLabel(value));
  return (
    <DatePicker label={label} value={value} style={[{ borderRadius: radius.round }, style]} {...rest}>
      <Pill icon="calendar-outline" title={title || placeholder} selected={selected} chevron />
    </DatePicker>
  );
}
