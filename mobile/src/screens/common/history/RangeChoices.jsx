import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { FilterChip } from '@/components/forms/FilterChip';
import { Row } from '@/components/layout/Row';
import { DatePicker } from '@/components/pickers/DatePicker';
import { quickRanges } from './ranges';

/** A quick choice is done at once. Other dates take effect as they are picked. */
export function RangeChoices({ range, today, onChange, onDone }) {
  const { from, to } = range;

  function pick(quick) {
    onChange(quick);
    onDone();
  }

  // A date on the wrong side of the other end opens that end, so the range is never empty.
  return (
    <>
      <Row wrap style={styles.chips}>
        {quickRanges(today).map(({ title, range: quick }) => (
          <FilterChip
            key={title}
            title={title}
            selected={quick.from === from && quick.to === to}
            onPress={() => pick(quick)}
          />
        ))}
      </Row>
      <ButtonRow>
        <DatePicker
          label="From"
          placeholder="Any"
          value={from}
          onChange={(date) => onChange({ from: date, to: to < date ? undefined : to })}
        />
        <DatePicker
          label="To"
          placeholder="Any"
          value={to}
          onChange={(date) => onChange({ from: from > date ? undefined : from, to: date })}
        />
      </ButtonRow>
      <Button title="Done" onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
