import { StyleSheet } from 'react-native';
import { linesSummary } from '@rules/order-lines';
import { lastOrder } from '@rules/usual';
import { repriced } from '@rules/usual-lines';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';

/** Offers the last order's quantities. It stays once they are taken, so that the rows below do not move. */
export function LastQuantities({ supply, slot, onUse }) {
  const { lines } = repriced(lastOrder(supply.orders, slot)?.lines ?? [], supply.itemsById);
  if (lines.length === 0) return null;
  return (
    <Row style={styles.row}>
      <Text variant="meta" numberOfLines={1} style={styles.words}>
        {linesSummary(lines)}
      </Text>
      <Button variant="link" icon="refresh" title="Same as last time" onPress={() => onUse(lines)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -space.md, paddingHorizontal: space.xs },
  words: { flex: 1 },
});
