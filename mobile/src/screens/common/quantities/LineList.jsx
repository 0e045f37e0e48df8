import { StyleSheet, View } from 'react-native';
import { amountLabel } from '@rules/order-lines';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { mainPart, space } from '@/constants/theme';
import { remarkedLines } from './lineRemarks';

const NARROWEST_NAME = 96;

/**
 * Lines with their quantities in a column of their own, so that no figure runs into a name.
 * @param {object} props
 * @param {import('@rules/order-lines').OrderLine[]} props.lines
 * @param {?object[]} [props.orderedLines] An order's: a line that differs says "15 ordered · short".
 * @param {object[]} [props.changes] An order's, for the reason in that remark.
 * @param {object[]} [props.before] The lines as last seen: a line that differs says "changed from 10".
 * @param {Record<string, string>} [props.remarks] Any other remark, by item id.
 */
export function LineList({ style, ...contents }) {
  const nameStyle = [mainPart, { flexBasis: NARROWEST_NAME * useTextScale() }];
  return (
    <View style={[styles.list, style]}>
      {remarkedLines(contents).map(({ key, name, unit, quantity, remark }) => (
        <View key={key} style={styles.line}>
          <Text color={quantity > 0 ? 'text' : 'secondary'} style={nameStyle}>
            {name}
          </Text>
          <View style={styles.figures}>
            {remark ? (
              <Text variant="tag" color="notice" align="right" style={styles.remark}>
                {remark}
              </Text>
            ) : null}
            <Text variant="strong" align="right">
              {amountLabel(quantity, unit)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.md },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, maxWidth: '100%' },
  remark: { flexShrink: 1 },
});
