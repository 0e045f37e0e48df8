// A distributor does not place a second order in a slot. It adjusts the first, with a reason.
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { TotalBar } from '@/components/layout/TotalBar';
import { money } from '@/services/deviceFormat';
import { discard } from '@/store/queue/actions';
import { adjustParams } from '../orders/adjustParams';
import { OrderRow } from '../orders/OrderRow';
import { Comparison } from '../quantities/Comparison';
import { ownEntries } from './draft';
import { hasOwnLines } from './forShop';

const typedLines = (draft) => (hasOwnLines(draft) ? draft.lines.filter((line) => !line.leftOut) : []);

/** In place of the steppers: the `order` that is in the slot, beside whatever the draft holds for it. */
export function OrderToAdjust({ order, draft }) {
  const typed = typedLines(draft);
  return (
    <>
      <Card rows>
        <OrderRow title="Already ordered" order={order} status={order.status} />
      </Card>
      {typed.length > 0 ? (
        <Card>
          <Comparison titles={['Ordered', 'You typed']} before={order.lines} after={typed} />
        </Card>
      ) : null}
    </>
  );
}

/** Hands what was typed over to the Adjust screen. `onLeave` forgets the draft. */
export function AdjustFooter({ order, draft, shop, onLeave }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function adjust() {
    onLeave();
    for (const { id } of ownEntries(draft, shop.entries).filter(({ state }) => state === 'refused')) {
      dispatch(discard(id));
    }
    navigation.replace('AdjustOrder', adjustParams(order.id, typedLines(draft), draft.note.trim()));
  }

  return (
    <TotalBar caption="Already ordered" total={money(order.total, order.currency)}>
      <Button title="Adjust order" onPress={adjust} />
    </TotalBar>
  );
}
