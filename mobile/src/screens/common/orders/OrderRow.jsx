import { StyleSheet, View } from 'react-native';
import { slotLabel } from '@rules/slots';
import { ListRow } from '@/components/layout/ListRow';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { slotLook } from '@/constants/looks';
import { space } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { LineList } from '../quantities/LineList';

const wasEnteredByDistributor = ({ history, distributorUid, standingOrderId }) =>
  !standingOrderId && history?.[0]?.byUid === distributorUid && Boolean(distributorUid);

/**
 * An order, placed or still on the phone, with every line, under a `status` of `statusLook`. With a `title` it heads
 * its card. `warning` goes beneath it.
 */
export function OrderRow({ order, title, status, dated, warning, onPress }) {
  const { deliveryDate, slot, lines, orderedLines, changes, total, currency } = order;
  const summary = [
    dated ? slotLabel(deliveryDate, slot) : slotLook(slot).label,
    money(total, currency),
    (order.standingOrderId || order.repeat) && 'repeats',
  ]
    .filter(Boolean)
    .join(' · ');
  const Box = onPress ? Touchable : View;
  return (
    <Box style={styles.order} {...(onPress && { onPress })}>
      <ListRow
        title={title ?? <Text variant="label">{summary}</Text>}
        subtitle={title ? summary : null}
        right={<StatusChip status={status} />}
        style={styles.heading}
      />
      <LineList lines={lines} orderedLines={orderedLines} changes={changes} />
      {wasEnteredByDistributor(order) ? (
        <Text variant="meta">{`Entered by ${order.distributorName}`}</Text>
      ) : null}
      {warning ? (
        <Text variant="meta" color="notice">
          {warning}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  order: { gap: 6, paddingVertical: space.md },
  heading: { paddingVertical: 0 },
});
