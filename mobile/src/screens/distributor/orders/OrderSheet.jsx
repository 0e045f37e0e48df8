import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { CallButton } from '@/components/display/CallButton';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { useOpen } from '@/hooks/useOpen';
import { AdjustButton } from '@/screens/common/orders/AdjustButton';
import { DistributorMoves } from '@/screens/common/orders/DistributorMoves';
import { OrderSummary } from '@/screens/common/orders/OrderSummary';

/** One order, live, with its moves. */
export function OrderSheet({ order, onClose }) {
  const open = useOpen();
  return (
    <Sheet visible label={`Order from ${order.retailerName}`} onClose={onClose}>
      <OrderSummary order={order} role="distributor" />
      <Row wrap style={styles.links}>
        <AdjustButton order={order} variant="link" />
        <CallButton variant="link" title="Call shop" name={order.retailerName} phone={order.retailerPhone} />
        <Button
          variant="link"
          title="Details and timeline"
          onPress={() => open('OrderDetail', { orderId: order.id })}
        />
      </Row>
      <DistributorMoves order={order} onMoved={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'space-evenly' } });
