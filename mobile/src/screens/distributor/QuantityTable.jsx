import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTextScale } from '@/components/useTextScale';
import { colors, space } from '@/constants/theme';
import { unitLabel } from '@rules/order-lines';

const NARROWEST_NAME = 72;

/** Quantities by item and unit. Each of `columns` is `{ key, title, width, strong }`. */
export function QuantityTable({ label, rows, columns }) {
  const scale = useTextScale();
  const nameStyle = [styles.name, { flexBasis: NARROWEST_NAME * scale }];
  const cellStyle = ({ width }) => ({ minWidth: width * scale, textAlign: 'right' });
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.heading]}>
        <Text role="columnheader" variant="caption" style={nameStyle}>
          Item
        </Text>
        {columns.map((column) => (
          <Text key={column.key} role="columnheader" variant="caption" style={cellStyle(column)}>
            {column.title}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View key={`${row.itemId} ${row.unit}`} role="row" style={[styles.row, styles.line]}>
          <Text role="rowheader" variant="large" style={nameStyle}>
            {`${row.name}, ${unitLabel(row.unit)}`}
          </Text>
          {columns.map((column) => (
            <Text
              key={column.key}
              role="cell"
              variant={column.strong ? 'cardTitle' : 'large'}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.xs,
  },
  heading: { paddingBottom: space.xs },
  line: { paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.divider },
  name: { flexGrow: 1, flexShrink: 1 },
});
