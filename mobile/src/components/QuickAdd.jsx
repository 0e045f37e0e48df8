import { StyleSheet } from 'react-native';
import { LIMITS } from '@rules/limits';
import { FilterChip } from './FilterChip';
import { Row } from './Row';

const STEPS = [5, 10];

export function QuickAdd({ name, value, onChange, style }) {
  return (
    <Row style={[styles.row, style]}>
      {STEPS.map((step) => (
        <FilterChip
          key={step}
          title={`+${step}`}
          label={`+${step} ${name}`}
          onPress={() => onChange(Math.min(value + step, LIMITS.quantity))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
