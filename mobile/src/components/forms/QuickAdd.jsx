import { StyleSheet } from 'react-native';
import { radius } from '@/constants/theme';
import { Pill } from './Pill';
import { Row } from '../layout/Row';
import { QuantityButton } from './StepButton';

const STEPS = [5, 10];

export function QuickAdd({ name, onStep, style }) {
  return (
    <Row style={[styles.row, style]}>
      {STEPS.map((step) => (
        <QuantityButton key={step} label={`+${step} ${name}`} onPress={() => onStep(step)} style={styles.key}>
          <Pill title={`+${step}`} />
        </QuantityButton>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  key: { borderRadius: radius.round, outlineOffset: 2 },
});
