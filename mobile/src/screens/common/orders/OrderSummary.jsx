import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Banner } from '@/components/feedback/Banner';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { statusLook } from '@/constants/looks';
import { OrderAlerts } from './OrderAlerts';
import { OrderLines } from './OrderLines';
import { deliveryLabel, otherParty } from './orderWords';

/** All that an order says, for its sheet and its own screen. */
export function OrderSummary({ order, role }) {
  const { name, area } = otherParty(order, role);
  const reason = order.rejectReason ?? order.cancelReason;
  return (
    <>
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={[area, deliveryLabel(order)].filter(Boolean).join(' · ')}
        right={<StatusChip status={order.status} />}
        style={styles.party}
      >
        {order.standingOrderId ? (
          <Row gap={4}>
            <Icon name="repeat" size={16} color="secondary" />
            <Text variant="meta" style={styles.origin}>
              From a standing order
            </Text>
          </Row>
        ) : null}
      </ListRow>
      {role === 'distributor' ? <OrderAlerts key={order.id} order={order} /> : null}
      {reason ? (
        <Banner kind="error" icon={statusLook(order.status).icon} title="Reason" text={reason} />
      ) : null}
      <OrderLines order={order} />
      {order.note ? <Banner icon="chatbox-ellipses-outline" text={order.note} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ party: { paddingVertical: 0 }, origin: { flexShrink: 1 } });
