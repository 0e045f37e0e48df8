import { StyleSheet, View } from 'react-native';
import { amountLabel } from '@rules/order-lines';
import { comparedLines } from '@rules/usual-lines';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { useLargeText } from '@/components/base/useLargeText';
import { colors, space } from '@/constants/theme';

const amount = (quantity, unit) => (quantity > 0 ? amountLabel(quantity, unit) : '–');

/** Two sets of quantities side by side, under two `titles`. */
export function Comparison({ before, after, titles }) {
  // In large text the name takes a line of its own, so that both figures stay in view.
  const stacked = useLargeText();
  const rowStyle = [styles.row, stacked && styles.stacked];
  const nameStyle = stacked ? styles.nameAbove : styles.name;
  return (
    <View role="table" aria-label="Quantities">
      <Row role="row" style={rowStyle}>
        <Text role="columnheader" variant="meta" style={nameStyle}>
          Item
        </Text>
        {titles.map((title) => (
          <Text key={title} role="columnheader" variant="meta" style={styles.figure}>
            {title}
          </Text>
        ))}
      </Row>
      {comparedLines(before, after).map((row) => (
        <Row key={row.key} role="row" style={rowStyle}>
          <Text role="cell" style={nameStyle}>
            {row.name}
          </Text>
          <Text role="cell" style={styles.figure}>
            {amount(row.before, row.unit)}
          </Text>
          <Text role="cell" variant={row.after === row.before ? 'body' : 'strong'} style={styles.figure}>
            {amount(row.after, row.unit)}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.divider },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  name: { flex: 7, minWidth: 0 },
  nameAbove: { width: '100%' },
  figure: { flex: 4, textAlign: 'right' },
});
