import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { space } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { useOpen } from '@/hooks/useOpen';
import { orderToSend } from '@/screens/common/orders/orderWords';
import { OrderRow } from './OrderRow';
import { useDiscard } from './useDiscard';

const TOO_LATE = 'Ordering has closed, so this may be refused. Call the distributor.';

/** An order or an edit that is stored on the phone, and goes out by itself. */
export function WaitingRow({ entry, dated }) {
  const open = useOpen();
  const discardEntry = useDiscard();
  const isLate = useServerNow() >= Date.parse(entry.order.closesAt);
  const change = () => open('OrderForm', { entryKey: entry.id });
  const remark = entry.kind === 'edit' ? 'The distributor still sees the earlier quantities.' : null;
  return (
    <View>
      <OrderRow
        order={orderToSend(entry)}
        status="waiting"
        dated={dated}
        warning={isLate ? TOO_LATE : remark}
        onPress={change}
      />
      <Row gap={space.xxl} style={styles.actions}>
        <Button variant="link" title="Edit" onPress={change} />
        <Button variant="link" title="Discard" onPress={() => discardEntry(entry)} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', marginTop: -space.sm } });
