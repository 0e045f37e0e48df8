import { StyleSheet } from 'react-native';
import { wantedLines } from '@rules/order-changes';
import { linesLabel } from '@rules/order-lines';
import { lastOrder, ordersUpTo } from '@rules/usual';
import { repriced } from '@rules/usual-lines';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { useLargeText } from '@/components/base/useLargeText';
import { space } from '@/constants/theme';
import { useChosenLines } from '../quantities/QuantityList';

function FillButton({ lines, onUse }) {
  const chosen = useChosenLines();
  const isFilledIn = lines.every(({ itemId, quantity, unit }) => {
    const line = chosen.get(itemId);
    return line?.quantity === quantity && line.unit === unit;
  });
  return (
    <Button
      variant="link"
      icon={isFilledIn ? 'checkmark' : 'refresh'}
      title={isFilledIn ? 'Filled in' : 'Same as last time'}
      disabled={isFilledIn}
      onPress={() => onUse(lines)}
    />
  );
}

/** Offers the last order's quantities. It stays once they are filled in, so that the rows below do not move. */
export function LastQuantities({ partner, date, slot, onUse }) {
  const hasRoom = !useLargeText();
  const last = lastOrder(ordersUpTo(partner.orders, date), slot);
  const { lines } = repriced(last ? wantedLines(last) : [], partner.itemsById);
  if (lines.length === 0) return null;
  return (
    <Row style={styles.row}>
      {hasRoom ? (
        <Text variant="meta" numberOfLines={1} style={styles.words}>
          {`Last: ${linesLabel(lines)}`}
        </Text>
      ) : null}
      <FillButton lines={lines} onUse={onUse} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -space.md, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
