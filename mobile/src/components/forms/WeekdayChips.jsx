import { StyleSheet, View } from 'react-native';
import { WEEKDAY_NAMES } from '@rules/dates';
import { WEEK } from '@rules/planning/schedule-words';
import { colors, radius } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

export function WeekdayChips({ value, onChange }) {
  const accent = useAccent();
  const toggled = (day) =>
    value.includes(day) ? value.filter((other) => other !== day) : [...value, day].sort();
  return (
    <View role="group" aria-label="Weekdays" style={styles.row}>
      {WEEK.map((day) => {
        const chosen = value.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            label={WEEKDAY_NAMES[day]}
            aria-checked={chosen}
            haptic
            onPress={() => onChange(toggled(day))}
            style={styles.day}
          >
            <View
              style={[styles.circle, chosen && { borderColor: accent.color, backgroundColor: accent.color }]}
            >
              <Text variant="strong" color={chosen ? 'onAccent' : 'secondary'} maxFontSizeMultiplier={1.4}>
                {WEEKDAY_NAMES[day][0]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -2 },
  day: { flex: 1, minWidth: 0, alignItems: 'center', paddingHorizontal: 2, borderRadius: radius.round },
  circle: {
    width: '100%',
    maxWidth: 44,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
});
