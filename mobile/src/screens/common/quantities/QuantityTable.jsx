import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useLargeText } from '@/components/base/useLargeText';
import { useTextScale } from '@/components/base/useTextScale';
import { colors, size, space } from '@/constants/theme';
import { unitLabel } from '@rules/order-lines';
import { sumOf } from '@rules/sums';

const DIGIT_WIDTH = 8.5;
const MARK_WIDTH = 4;
const NARROWEST_NAME = 80;
const AROUND_TABLE = 2 * (space.gutter + space.lg);

const titleOf = ({ title, name, unit }) => title ?? `${name}, ${unitLabel(unit)}`;

const textWidth = (text) =>
  sumOf([...String(text)], (character) => (/[\s.,]/.test(character) ? MARK_WIDTH : DIGIT_WIDTH));

const widthOf = ({ key, width }, rows) =>
  rows.reduce((widest, row) => Math.max(widest, textWidth(row[key]) + space.sm), width);

/**
 * Quantities by item and unit. Each of `columns` is `{ key, title, width, strong }`, and widens to its figures.
 * A row may have its own `title`, and a `remark` to go under it.
 * With `onShareOut(row)`, each row is a button.
 * Under large text, or where there is no room, each name has a line of its own above its figures.
 */
export function QuantityTable({ label, rows, columns, onShareOut }) {
  const scale = useTextScale();
  const widths = new Map(columns.map((column) => [column, widthOf(column, rows) * scale]));
  const room = Math.min(useWindowDimensions().width, size.column) - AROUND_TABLE;
  const nameRoom = [...widths.values()].reduce((left, width) => left - width - space.xs, room);
  const stacked = useLargeText() || nameRoom < NARROWEST_NAME;
  const rowStyle = stacked ? [styles.row, styles.stacked] : styles.row;
  const nameStyle = stacked ? styles.wholeLine : styles.share;
  const cellStyle = (column) => (stacked ? styles.share : { minWidth: widths.get(column) });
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
          <View role="rowheader" style={nameStyle}>
            <Text>{titleOf(row)}</Text>
            {row.remark ? <Text variant="caption">{row.remark}</Text> : null}
          </View>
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
