import { StyleSheet, View } from 'react-native';
import { dateLabel, nearDayName } from '@rules/dates';
import { useAccent } from '@/components/base/Accent';
import { DatePicker } from '@/components/pickers/DatePicker';
import { Icon } from '@/components/base/Icon';
import { useNarrowScreen } from '@/components/base/useNarrowScreen';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useTextScale } from '@/components/base/useTextScale';
import { colors, radius, size, space } from '@/constants/theme';
import { weekdayLabel } from '../slots/slotWords';

const DAYS_IN_STRIP = 5;

function Tile({ top, date, selected, closed }) {
  const accent = useAccent();
  const ink = selected ? 'onAccent' : closed ? 'secondary' : 'text';
  return (
    <View
      style={[
        styles.tile,
        closed && styles.closed,
        selected && { backgroundColor: accent.color, borderColor: accent.color },
      ]}
    >
      <Text variant="caption" color={ink}>
        {top}
      </Text>
      {date ? (
        <Text variant="section" color={ink} style={closed && styles.struck}>
          {Number(date.slice(8))}
        </Text>
      ) : (
        <Icon name="calendar-outline" size={20} style={styles.icon} />
      )}
    </View>
  );
}

/** The next few days in one tap, and the rest of the calendar behind "More". */
export function DateStrip({ calendar, value, onChange }) {
  const gap = useNarrowScreen() ? space.xs : space.sm;
  const cell = [styles.cell, { flexBasis: size.touch * useTextScale() }];
  const { today, days } = calendar;
  const strip = days.slice(0, DAYS_IN_STRIP);
  const picked = strip.some(({ date }) => date === value) ? null : value;

  return (
    <View role="radiogroup" aria-label="Delivery date" style={[styles.strip, { gap }]}>
      {strip.map(({ date, closed }) => (
        <Touchable
          key={date}
          role="radio"
          label={[nearDayName(date, today), dateLabel(date), closed && 'closed'].filter(Boolean).join(', ')}
          aria-checked={date === value}
          haptic
          onPress={() => onChange(date)}
          style={cell}
        >
          <Tile
            top={date === today ? 'Today' : weekdayLabel(date)}
            date={date}
            selected={date === value}
            closed={closed}
          />
        </Touchable>
      ))}
      <DatePicker
        label="Another date"
        value={value < today ? today : value}
        min={today}
        max={days.at(-1).date}
        onChange={onChange}
        style={cell}
      >
        <Tile top={picked ? weekdayLabel(picked) : 'More'} date={picked} selected={Boolean(picked)} />
      </DatePicker>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: 6,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  closed: { backgroundColor: colors.page },
  struck: { textDecorationLine: 'line-through' },
  icon: { height: 24, lineHeight: 24 },
});
