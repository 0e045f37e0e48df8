import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { CallButton } from '@/components/display/CallButton';
import { Text } from '@/components/base/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpen } from '@/hooks/useOpen';
import { useCalendar } from '@/store/api/calendar';
import { takesEdits } from '@rules/slots';
import { useOrderMove } from '../orders/useOrderMove';

/** What a shop may do with an open order. `queuedEdit` is its unsent change, if it has one. */
export function ShopActions({ order, queuedEdit }) {
  const open = useOpen();
  const offline = useIsOffline();
  const { move, moving } = useOrderMove();
  const { data: calendar } = useCalendar(order.distributorUid);

  if (order.status === 'confirmed') {
    return (
      <>
        <Note>A confirmed order cannot be changed here. Call if you need a change.</Note>
        <CallButton title={`Call ${order.distributorName}`} phone={order.distributorPhone} />
      </>
    );
  }

  const editable = !calendar || takesEdits(calendar, order.deliveryDate, order.slot);
  const edit = () => open('OrderForm', queuedEdit ? { entryKey: queuedEdit.id } : { editOrderId: order.id });
  return (
    <>
      {editable ? null : <Note>This slot has closed, so the order can no longer be edited.</Note>}
      <ButtonRow>
        <Button
          variant="dangerOutline"
          title="Cancel order"
          busy={Boolean(moving)}
          disabled={offline}
          onPress={() => move(order, 'cancelled')}
        />
        {editable ? <Button icon="create-outline" title="Edit" onPress={edit} /> : null}
      </ButtonRow>
      {offline ? <Note>Cancelling needs a connection.</Note> : null}
    </>
  );
}

const Note = ({ children }) => (
  <Text variant="meta" align="center">
    {children}
  </Text>
);
