import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CallButton } from '@/components/connected/CallButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useOpen } from '@/navigation/useOpen';
import { DistributorMoves } from '@/screens/common/orders/DistributorMoves';
import { OrderSummary } from '@/screens/common/orders/OrderSummary';

/** One order, live, with its moves. `openedAt` is its version when the sheet came up. */
export function OrderSheet({ order, openedAt, onClose }) {
  const open = useOpen();
  return (
    <Sheet visible label={`Order from ${order.retailerName}`} onClose={onClose}>
      <OrderSummary order={order} role="distributor" />
      {order.status === 'pending' && order.version !== openedAt ? (
        <Banner kind="info" text="The shop has just changed this order. Check the quantities." />
      ) : null}
      <DistributorMoves order={order} onMoved={onClose} />
      <Row wrap style={styles.links}>
        <CallButton variant="link" title="Call shop" name={order.retailerName} phone={order.retailerPhone} />
        <Button
          variant="link"
          title="Details and timeline"
          onPress={() => open('OrderDetail', { orderId: order.id })}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly' } });
