import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useAccent } from '@/components/base/Accent';
import { Text } from '@/components/base/Text';
import { colors, space } from '@/constants/theme';
import { dateLabel, shortWeekdayName, weekdayOf } from '@rules/dates';

const TALLEST = 88;
const SHORTEST = 2;
const CORNER = 6;

/** A bar for each of `week`'s `{ date, delivered }`. The last is the chosen date. */
export function WeekChart({ week }) {
  const accent = useAccent();
  const most = Math.max(1, ...week.map((day) => day.delivered));
  const spoken = week.map(({ date, delivered }) => `${dateLabel(date)}: ${delivered}`).join(', ');

  return (
    <View accessible role="img" aria-label={`Delivered orders. ${spoken}`} style={styles.chart}>
      {week.map(({ date, delivered }, place) => {
        const height = Math.max(SHORTEST, Math.round((delivered / most) * TALLEST));
        const color = place === week.length - 1 ? accent.color : accent.soft;
        return (
          <View key={date} style={styles.day}>
            <Label>{delivered}</Label>
            <Svg width="100%" height={height}>
              {/* Drawn past the foot, so that only the top corners are round. */}
              <Rect
                width="100%"
                height={height + CORNER}
                rx={Math.min(CORNER, height)}
                fill={delivered > 0 ? color : colors.border}
              />
            </Svg>
            <Label>{shortWeekdayName(weekdayOf(date))}</Label>
          </View>
        );
      })}
    </View>
  );
}

const Label = ({ children }) => (
  <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  day: { flex: 1, gap: space.xs },
});
