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
import { orderToSend } from '../orders/orderWords';
import { ChangedNotice } from './ChangedNotice';
import { OrderRow } from '../orders/OrderRow';
import { kindOf } from './entryStates';
import { useDiscard } from './useDiscard';
import { WaitingRow } from './WaitingRow';

const WORDS = {
  order: { subject: 'Your order', kept: 'Your order was not cancelled' },
  forShop: { subject: 'Entered by you', kept: 'The order was not taken back' },
  edit: { subject: 'A change to your order', kept: 'Your change was not undone' },
};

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

function KeptNotice({ partner, entry }) {
  const { id, order, earlier, refusal } = entry;
  const open = useOpen();
  const { dismiss } = useQueueActions();
  return (
    <Banner
      kind="error"
      title={WORDS[kindOf(entry)].kept}
      text={`${partner.name}, ${slotLabel(order.deliveryDate, order.slot)}. ${refusal.message}`}
      action={{ label: 'Open', onPress: () => open('OrderDetail', { orderId: earlier.id }) }}
      onDismiss={() => dismiss(id)}
    />
  );
}

/** A queue entry on a card of its own, with what can be done about it. */
export function EntryCard({ partner, entry }) {
  if (entry.state === 'changed') return <ChangedNotice partner={partner} entry={entry} />;
  if (entry.state === 'kept') return <KeptNotice partner={partner} entry={entry} />;
  return (
    <Card rows highlighted role="group" aria-label={`${partner.name}, not sent yet`}>
      <ListRow
        left={<Avatar name={partner.name} />}
        title={partner.name}
        subtitle={WORDS[kindOf(entry)].subject}
      />
      <Divider />
      {entry.state === 'refused' ? <Refused entry={entry} /> : <WaitingRow entry={entry} dated />}
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { paddingVertical: space.md } });
