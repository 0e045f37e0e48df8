import { StyleSheet, View } from 'react-native';
import { amountLabel } from '@rules/order-lines';
import { comparedLines } from '@rules/usual-lines';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

const amount = (quantity, unit) => (quantity > 0 ? amountLabel(quantity, unit) : '–');

/** Two sets of quantities side by side, under two `titles`. */
export function Comparison({ before, after, titles }) {
  return (
    <View role="table" aria-label="Quantities">
      <Row role="row" style={styles.row}>
        <Text role="columnheader" variant="meta" style={styles.name}>
          Item
        </Text>
        {titles.map((title) => (
          <Text key={title} role="columnheader" variant="meta" style={styles.figure}>
            {title}
          </Text>
        ))}
      </Row>
      {comparedLines(before, after).map((row) => (
        <Row key={row.key} role="row" style={styles.row}>
          <Text role="cell" style={styles.name}>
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
  name: { flex: 7 },
  figure: { flex: 4, textAlign: 'right' },
});
