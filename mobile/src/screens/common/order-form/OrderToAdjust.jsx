import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { discard } from '@/store/queue/actions';
import { adjustParams } from '../orders/adjustParams';
import { OrderRow } from '../orders/OrderRow';
import { Comparison } from '../quantities/Comparison';
import { ownEntries } from './draft';
import { hasOwnLines } from './forShop';

/**
 * For a distributor, in place of the steppers: the `order` that is in the slot. Whatever the draft holds goes along to
 * the Adjust screen, and `onLeave` forgets it here. The button is not at the foot, where Place order and Save are.
 */
export function OrderToAdjust({ order, draft, shop, onLeave }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const typed = hasOwnLines(draft) ? draft.lines.filter((line) => !line.leftOut) : [];

  function adjust() {
    onLeave();
    for (const { id, state } of ownEntries(draft, shop.entries))
      if (state === 'refused') dispatch(discard(id));
    navigation.replace('AdjustOrder', adjustParams(order.id, typed, draft.note.trim()));
  }

  return (
    <>
      <Card rows>
        <OrderRow title="Already ordered" order={order} status={order.status} />
      </Card>
      <Button title="Adjust order" onPress={adjust} />
      {typed.length > 0 ? (
        <Card>
          <Comparison titles={['Ordered', 'You typed']} before={order.lines} after={typed} />
        </Card>
      ) : null}
    </>
  );
}
