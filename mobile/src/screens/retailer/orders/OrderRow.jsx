import { StyleSheet } from 'react-native';
import { linesLabel, totalOf } from '@rules/order-lines';
import { countOf } from '@rules/text';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { SLOT_LOOKS } from '@/constants/slotLooks';
import { money } from '@/services/deviceFormat';
import { slotLabel } from '../slotWords';

/** An order, placed or still on the phone, under a `status` of STATUS_LOOKS. `warning` goes beneath it. */
export function OrderRow({ order, status, dated, warning, onPress }) {
  const { deliveryDate, slot, lines, currency } = order;
  const title = dated ? slotLabel(deliveryDate, slot) : SLOT_LOOKS[slot].label;
  const contents = lines.length === 1 ? linesLabel(lines) : countOf(lines.length, 'item');
  const subtitle = `${contents} · ${money(totalOf(lines), currency)}`;
  const repeats = Boolean(order.standingOrderId || order.repeat);
  return (
    <ListRow
      onPress={onPress}
      title={
        <Row gap={4}>
          <Icon name={SLOT_LOOKS[slot].icon} size={16} />
          <Text variant="cardTitle" style={styles.title}>
            {title}
          </Text>
          {repeats ? <Icon name="repeat" label="Repeats" size={14} color="secondary" /> : null}
        </Row>
      }
      subtitle={subtitle}
      right={<StatusChip status={status} />}
    >
      {warning ? (
        <Text variant="meta" color="notice">
          {warning}
        </Text>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
