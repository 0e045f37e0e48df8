import { linesLabel } from '@rules/order-lines';
import { slotLabel } from '@rules/slots';
import { countOf } from '@rules/text';
import { ListRow } from '@/components/layout/ListRow';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { money } from '@/services/deviceFormat';
import { SlotTitle } from '@/screens/common/slots/SlotTitle';

/** An order, placed or still on the phone, under a `status` of `statusLook`. `warning` goes beneath it. */
export function OrderRow({ order, status, dated, warning, onPress }) {
  const { deliveryDate, slot, lines, total, currency } = order;
  const title = dated ? slotLabel(deliveryDate, slot) : null;
  const contents = lines.length === 1 ? linesLabel(lines) : countOf(lines.length, 'item');
  const subtitle = `${contents} · ${money(total, currency)}`;
  const repeats = Boolean(order.standingOrderId || order.repeat);
  return (
    <ListRow
      onPress={onPress}
      title={<SlotTitle slot={slot} title={title} repeats={repeats} />}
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
