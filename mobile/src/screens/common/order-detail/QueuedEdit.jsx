import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { OrderLines } from '../orders/OrderLines';
import { orderToSend } from '../orders/orderWords';

/** The shop's change to an order, while the distributor does not have it. */
export function QueuedEdit({ entry }) {
  const refused = entry.state === 'refused';
  const { note } = entry.order;
  return (
    <Card highlighted>
      <Row between wrap>
        <Text variant="cardTitle" role="heading" aria-level={2}>
          Your change
        </Text>
        <StatusChip status={refused ? 'notSent' : 'waiting'} />
      </Row>
      <Text color={refused ? 'danger' : 'secondary'}>
        {refused ? entry.refusal.message : 'Until it is sent, the distributor sees the order below.'}
      </Text>
      <OrderLines order={orderToSend(entry)} />
      {note ? <Text color="notice">{note}</Text> : null}
    </Card>
  );
}
