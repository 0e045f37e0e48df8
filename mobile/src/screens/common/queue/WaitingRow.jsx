import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { space } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { useOpen } from '@/hooks/useOpen';
import { isForShop } from '@/store/queue/entries';
import { orderToSend } from '../orders/orderWords';
import { OrderRow } from '../orders/OrderRow';
import { kindOf } from './entryStates';
import { useDiscard } from './useDiscard';

const TOO_LATE = 'Ordering has closed, so this may be refused. Call the distributor.';
const TOO_LATE_FOR_SHOP = 'Ordering has closed, so this may be refused.';

const BEING_UNDONE = {
  order: 'This may have reached the distributor. If so, it will be cancelled as soon as possible.',
  forShop: 'This may have reached your book. If so, it will be rejected as soon as possible.',
  edit: 'This change may have reached the distributor. If so, it will be undone as soon as possible.',
};

function UnsentRow({ entry, dated }) {
  const open = useOpen();
  const discardEntry = useDiscard();
  const isLate = useServerNow() >= Date.parse(entry.order.closesAt);
  const lateWarning = isForShop(entry) ? TOO_LATE_FOR_SHOP : TOO_LATE;
  const change = () => open('OrderForm', { entryKey: entry.id });
  const remark = entry.kind === 'edit' ? 'The distributor still sees the earlier quantities.' : null;
  return (
    <View>
      <OrderRow
        order={orderToSend(entry)}
        status="waiting"
        dated={dated}
        warning={isLate ? lateWarning : remark}
        onPress={change}
      />
      <Row gap={space.xxl} style={styles.actions}>
        <Button variant="link" title="Edit" onPress={change} />
        <Button variant="link" title="Discard" onPress={() => discardEntry(entry)} />
      </Row>
    </View>
  );
}

/** An order or an edit that is stored on the phone, and goes out, or is taken back, by itself. */
export function WaitingRow({ entry, dated }) {
  return entry.state === 'discarding' ? (
    <OrderRow
      order={orderToSend(entry)}
      status="discarded"
      dated={dated}
      warning={BEING_UNDONE[kindOf(entry)]}
    />
  ) : (
    <UnsentRow entry={entry} dated={dated} />
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', marginTop: -space.sm } });
