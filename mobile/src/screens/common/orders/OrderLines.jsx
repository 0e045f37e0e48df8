import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { colors, mainPart, space } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { amountLabel } from '@rules/order-lines';

const NARROWEST_NAME = 88;

/** An order's lines at the prices that it was placed at, and its total. */
export function OrderLines({ order: { lines, total, currency } }) {
  const nameStyle = [mainPart, { flexBasis: NARROWEST_NAME * useTextScale() }];
  return (
    <View>
      {lines.map(({ itemId, name, unit, unitPrice, quantity }) => (
        <View key={itemId} style={[styles.row, styles.line]}>
          <Text style={nameStyle}>{name}</Text>
          <View style={styles.figures}>
            <Text variant="meta">
              <Text variant="strong">{amountLabel(quantity, unit)}</Text>
              {` × ${money(unitPrice, currency)}`}
            </Text>
            <Text align="right" style={styles.amount}>
              {money(unitPrice * quantity, currency)}
            </Text>
          </View>
        </View>
      ))}
      <View style={styles.row}>
        <Text variant="cardTitle" style={mainPart}>
          Total
        </Text>
        <Text variant="section" color="accent">
          {money(total, currency)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: 6,
  },
  line: { justifyContent: 'flex-end', borderBottomWidth: 1, borderBottomColor: colors.divider },
  figures: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  amount: { minWidth: 76 },
});
