import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { colors, mainPart, space } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { wantedLines } from '@rules/order-changes';
import { amountLabel } from '@rules/order-lines';
import { remarkedLines } from '../quantities/lineRemarks';

const NARROWEST_NAME = 88;

/** An order's lines as supplied, at their agreed prices, and its total. */
export function OrderLines({ order }) {
  const { total, currency } = order;
  const priceOf = new Map(
    [...wantedLines(order), ...order.lines].map((line) => [line.itemId, line.unitPrice]),
  );
  const nameStyle = [mainPart, { flexBasis: NARROWEST_NAME * useTextScale() }];
  return (
    <View>
      {remarkedLines(order).map(({ itemId, name, unit, quantity, remark }) => (
        <View key={itemId} style={[styles.row, styles.line]}>
          <View style={nameStyle}>
            <Text>{name}</Text>
            {remark ? (
              <Text variant="tag" color="notice">
                {remark}
              </Text>
            ) : null}
          </View>
          <View style={styles.figures}>
            <Text variant="meta">
              <Text variant="strong">{amountLabel(quantity, unit)}</Text>
              {` × ${money(priceOf.get(itemId), currency)}`}
            </Text>
            <Text align="right" style={styles.amount}>
              {money(priceOf.get(itemId) * quantity, currency)}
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
