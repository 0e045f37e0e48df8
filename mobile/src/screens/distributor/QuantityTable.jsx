import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useLargeText } from '@/components/base/useLargeText';
import { useTextScale } from '@/components/base/useTextScale';
import { colors, size, space } from '@/constants/theme';
import { unitLabel } from '@rules/order-lines';

const titleOf = ({ name, unit }) => `${name}, ${unitLabel(unit)}`;

/**
 * Quantities by item and unit. Each of `columns` is `{ key, title, width, strong }`.
 * With `onShareOut(row)`, each row is a button.
 * Under large text, each name has a line of its own above its figures.
 */
export function QuantityTable({ label, rows, columns, onShareOut }) {
  const scale = useTextScale();
  const stacked = useLargeText();
  const rowStyle = stacked ? [styles.row, styles.stacked] : styles.row;
  const nameStyle = stacked ? styles.wholeLine : styles.share;
  const cellStyle = ({ width }) => (stacked ? styles.share : { minWidth: width * scale });
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[rowStyle, styles.heading, onShareOut && styles.besideChevron]}>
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
        <View
          key={`${row.itemId} ${row.unit}`}
          role="row"
          style={[rowStyle, styles.line, onShareOut && [styles.tappable, styles.besideChevron]]}
        >
          <Text role="rowheader" style={nameStyle}>
            {titleOf(row)}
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
          {onShareOut ? (
            <View role="cell" style={StyleSheet.absoluteFill}>
              <Touchable
                label={`Share out ${titleOf(row)}`}
                onPress={() => onShareOut(row)}
                style={styles.opener}
              >
                <Icon name="chevron-forward" size={16} color="secondary" />
              </Touchable>
            </View>
          ) : null}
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
  besideChevron: { paddingRight: space.xl },
  tappable: { minHeight: size.control },
  opener: { flex: 1, alignItems: 'flex-end' },
  wholeLine: { width: '100%' },
  share: { flex: 1 },
});
