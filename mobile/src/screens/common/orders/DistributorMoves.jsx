import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/hooks/useIsOffline';
import { orderMovesFor } from '@rules/order-status';
import { MOVES, NEEDS_CONNECTION } from './orderWords';
import { useOrderMove } from './useOrderMove';

/** The distributor's two moves on an open order: the one that ends it, and the one that takes it on. */
export function DistributorMoves({ order, onMoved }) {
  const offline = useIsOffline();
  const { move, moving } = useOrderMove();
  const [onward, ending] = orderMovesFor('distributor', order.status);
  if (!onward) return null;

  const buttonFor = (status) => ({
    busy: moving === status,
    disabled: offline || Boolean(moving && moving !== status),
    onPress: async () => (await move(order, status)) && onMoved?.(),
  });

  return (
    <>
      <ButtonRow>
        <Button
          variant="neutral"
          title={`${MOVES[ending].verb}…`}
          label={MOVES[ending].verb}
          {...buttonFor(ending)}
        />
        <Button title={MOVES[onward].verb} icon={MOVES[onward].icon} {...buttonFor(onward)} />
      </ButtonRow>
      {offline ? (
        <Text variant="meta" align="center">
          {NEEDS_CONNECTION}
        </Text>
      ) : null}
    </>
  );
}
