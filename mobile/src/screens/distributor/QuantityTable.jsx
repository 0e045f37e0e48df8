import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { useLargeText } from '@/components/base/useLargeText';
import { useTextScale } from '@/components/base/useTextScale';
import { colors, space } from '@/constants/theme';
import { unitLabel } from '@rules/order-lines';

/**
 * Quantities by item and unit. Each of `columns` is `{ key, title, width, strong }`.
 * Under large text, each name has a line of its own above its figures.
 */
export function QuantityTable({ label, rows, columns }) {
  const scale = useTextScale();
  const stacked = useLargeText();
  const rowStyle = stacked ? [styles.row, styles.stacked] : styles.row;
  const nameStyle = stacked ? styles.wholeLine : styles.share;
  const cellStyle = ({ width }) => (stacked ? styles.share : { minWidth: width * scale });
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[rowStyle, styles.heading]}>
        <Text role="columnheader" variant="caption" style={nameStyle}>
          Item
        </Text>
        {columns.map((column) => (
          <Text
            key={column.key}
            role="columnheader"
            variant="caption"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={cellStyle(column)}
          >
            {column.title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View key={`${row.itemId} ${row.unit}`} role="row" style={[rowStyle, styles.line]}>
          <Text role="rowheader" style={nameStyle}>
            {`${row.name}, ${unitLabel(row.unit)}`}
          </Text>
          {columns.map((column) => (
            <Text
              key={column.key}
              role="cell"
              variant={column.strong ? 'strong' : 'body'}
              align="right"
              style={cellStyle(column)}
            >
              {row[column.key]}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  stacked: { flexWrap: 'wrap' },
  heading: { paddingBottom: space.xs },
  line: { paddingVertical: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  wholeLine: { width: '100%' },
  share: { flex: 1 },
});
