import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { CallButton } from '@/components/CallButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useOpen } from '@/navigation/useOpen';
import { DistributorMoves } from '@/screens/common/orders/DistributorMoves';
import { OrderSummary } from '@/screens/common/orders/OrderSummary';

/** One order, live, with its moves. */
export function OrderSheet({ order, onClose }) {
  const open = useOpen();
  return (
    <Sheet visible label={`Order from ${order.retailerName}`} onClose={onClose}>
      <OrderSummary order={order} role="distributor" />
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
