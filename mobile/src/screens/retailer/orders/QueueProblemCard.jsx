import { StyleSheet } from 'react-native';
import { slotLabel } from '@rules/slots';
import { Avatar } from '@/components/display/Avatar';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Banner } from '@/components/feedback/Banner';
import { FieldError } from '@/components/forms/FieldError';
import { ListRow } from '@/components/layout/ListRow';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { useQueueActions } from '@/hooks/useQueue';
import { orderToSend } from '@/screens/common/orders/orderWords';
import { ChangedNotice } from './ChangedNotice';
import { OrderRow } from './OrderRow';
import { useDiscard } from './useDiscard';
import { WaitingRow } from './WaitingRow';

function Refused({ entry }) {
  const open = useOpen();
  const discardEntry = useDiscard();
  return (
    <>
      <OrderRow order={orderToSend(entry)} status="notSent" dated />
      <FieldError>{entry.refusal.message}</FieldError>
      <ButtonRow style={styles.buttons}>
        <Button compact title="Fix" onPress={() => open('OrderForm', { entryKey: entry.id })} />
        <Button compact variant="neutral" title="Discard" onPress={() => discardEntry(entry)} />
      </ButtonRow>
    </>
  );
}

function KeptNotice({ partner, entry: { id, kind, order, earlier, refusal } }) {
  const open = useOpen();
  const { dismiss } = useQueueActions();
  return (
    <Banner
      kind="error"
      title={kind === 'edit' ? 'Your change was not undone' : 'Your order was not cancelled'}
      text={`${partner.name}, ${slotLabel(order.deliveryDate, order.slot)}. ${refusal.message}`}
      action={{ label: 'Open', onPress: () => open('OrderDetail', { orderId: earlier.id }) }}
      onDismiss={() => dismiss(id)}
    />
  );
}

/** A queue entry that did not go as the shop expected, or still waits though its day is over. */
export function QueueProblemCard({ partner, entry }) {
  if (entry.state === 'changed') return <ChangedNotice partner={partner} entry={entry} />;
  if (entry.state === 'kept') return <KeptNotice partner={partner} entry={entry} />;
  return (
    <Card rows highlighted>
      <ListRow
        left={<Avatar name={partner.name} />}
        title={partner.name}
        subtitle={entry.kind === 'edit' ? 'A change to your order' : 'Your order'}
      />
      <Divider />
      {entry.state === 'refused' ? <Refused entry={entry} /> : <WaitingRow entry={entry} dated />}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { paddingVertical: space.md } });
