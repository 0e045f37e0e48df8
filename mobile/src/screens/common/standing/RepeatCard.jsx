import { StyleSheet, View } from 'react-native';
import { weekdayOf } from '@rules/dates';
import { WEEK, repeatSentence } from '@rules/planning/schedule-words';
import { Card } from '@/components/layout/Card';
import { FilterChip } from '@/components/forms/FilterChip';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/forms/Toggle';
import { space } from '@/constants/theme';
import { WeekdayChoice } from './WeekdayChoice';

const EVERY_DAY = [...WEEK].sort();

/** The order form's Repeat. `value` is null, or `{ weekdays }` with at least one day. */
export function RepeatCard({ value, onChange, date, slot, today }) {
  const choose = (weekdays) => onChange({ weekdays });
  const isDaily = value?.weekdays.length === EVERY_DAY.length;
  return (
    <Card rows>
      <Toggle
        icon="repeat"
        title="Repeat"
        subtitle="Order this on chosen weekdays"
        value={Boolean(value)}
        onChange={(on) => onChange(on ? { weekdays: [weekdayOf(date)] } : null)}
      />
      {value ? (
        <View style={styles.days}>
          <WeekdayChoice value={value.weekdays} onChange={choose} />
          <Row>
            <FilterChip
              title="Every day"
              selected={isDaily}
              onPress={() => choose(isDaily ? [weekdayOf(date)] : EVERY_DAY)}
            />
          </Row>
          <Text aria-live="polite">{repeatSentence({ weekdays: value.weekdays, slot, date, today })}</Text>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ days: { gap: space.xs, paddingBottom: space.md } });
