import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { Stepper } from '@/components/forms/Stepper';
import { mainPart, space } from '@/constants/theme';

const NARROWEST_WORDS = 80;

/** A `title` and `detail` beside a stepper. `typed` is one value of Typed, and `onChange` is given the next. */
export function StepperRow({ title, name = title, detail, warning, typed, most, onChange }) {
  const flexBasis = NARROWEST_WORDS * useTextScale();
  const { quantity, problem, text } = typed;
  return (
    <View style={styles.row}>
      <View style={[styles.words, { flexBasis }]}>
        <Text variant="cardTitle">{title}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
        {warning ? (
          <Text variant="meta" color="danger">
            {warning}
          </Text>
        ) : null}
      </View>
      <Stepper
        name={name}
        value={quantity}
        most={most}
        showsZero
        mistyped={problem ? { problem, text } : undefined}
        onChange={(next, why, shown) => onChange({ quantity: next, problem: why, text: shown })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  words: { ...mainPart, minHeight: 48, justifyContent: 'center' },
});
