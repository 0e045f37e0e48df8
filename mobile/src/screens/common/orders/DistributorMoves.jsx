import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Text } from '@/components/base/Text';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { orderMovesFor } from '@rules/order-status';
import { OrderLines } from './OrderLines';
import { MOVES, NEEDS_CONNECTION } from './orderWords';
import { TapShield } from './TapShield';
import { useOrderMove } from './useOrderMove';

const changeQuestion = (order) => ({
  title: 'Confirm the changed order?',
  content: (
    <>
      <OrderLines order={order} />
      {order.note ? <Text color="notice">{order.note}</Text> : null}
    </>
  ),
  choices: [{ label: 'Confirm order' }],
});

/** The distributor's two moves on an open order: the one that ends it, and the one that takes it on. */
export function DistributorMoves({ order, onMoved }) {
  const offline = useIsOffline();
  const confirm = useConfirm();
  const { move, moving } = useOrderMove();
  const [firstShown] = useState(order.version);
  const [onward, ending] = orderMovesFor('distributor', order.status);
  if (!onward) return null;

  const wasChanged = order.status === 'pending' && order.version !== firstShown;

  async function moveTo(status) {
    // The shop's edit may have arrived just before the tap, too late to be noticed.
    if (status === 'confirmed' && wasChanged && !(await confirm(changeQuestion(order)))) return;
    if (await move(order, status)) onMoved?.();
  }

  const buttonFor = (status) => ({
    busy: moving === status,
    disabled: offline || Boolean(moving && moving !== status),
    onPress: () => moveTo(status),
  });

  return (
    <>
      {wasChanged ? <Banner kind="info" text="The shop has just changed this order." /> : null}
      {/* Keyed to raise TapShield again, since "Mark delivered" appears where "Confirm" was. */}
      <View key={order.status}>
        <ButtonRow>
          <Button
            variant="neutral"
            title={`${MOVES[ending].verb}…`}
            label={MOVES[ending].verb}
            {...buttonFor(ending)}
          />
          <Button title={MOVES[onward].verb} icon={MOVES[onward].icon} {...buttonFor(onward)} />
        </ButtonRow>
        <TapShield />
      </View>
      {offline ? (
        <Text variant="meta" align="center">
          {NEEDS_CONNECTION}
        </Text>
      ) : null}
    </>
  );
}
