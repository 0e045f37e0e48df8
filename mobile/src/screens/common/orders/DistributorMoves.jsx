import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Row';
import { useConfirm } from '@/components/overlays/useConfirm';
import { size } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { markSeen, selectSeenVersion } from '@/store/seen';
import { orderMovesFor } from '@rules/order-status';
import { ChangeLines } from './ChangeLines';
import { netChange } from './netChange';
import { MOVES, NEEDS_CONNECTION, deliveryLabel } from './orderWords';
import { useOrderMove } from './useOrderMove';
import { useToday } from './useToday';

/** What to ask before an order is confirmed or delivered, if anything. */
function questionBefore(order, status, { change, today }) {
  const content = change && <ChangeLines change={change} />;
  if (status === 'delivered' && order.deliveryDate > today) {
    return {
      title: 'Mark it delivered before its day?',
      message: `This order is for ${deliveryLabel(order)}. This cannot be undone.`,
      content,
      choices: [{ label: 'Mark delivered now', variant: 'outline' }],
    };
  }
  if (!change) return null;
  return status === 'confirmed'
    ? { title: 'Confirm the changed order?', content, choices: [{ label: 'Confirm order' }] }
    : { title: 'Mark the changed order delivered?', content, choices: [{ label: 'Mark order delivered' }] };
}

/**
 * The distributor's two moves on an open order: the one that ends it, and the one that takes it on.
 * It belongs at the very foot of a screen or sheet, where no row of a list has just been tapped.
 */
export function DistributorMoves({ order, onMoved }) {
  const dispatch = useDispatch();
  const offline = useIsOffline();
  const confirm = useConfirm();
  const today = useToday();
  const { move, moving } = useOrderMove();
  const seenVersion = useSelector((state) => selectSeenVersion(state, order));
  const [onward, ending] = orderMovesFor('distributor', order.status);
  if (!onward) return null;

  async function moveTo(status) {
    const change = netChange(order, seenVersion);
    const question = status === onward && questionBefore(order, status, { change, today });
    if (question) {
      if (!(await confirm(question))) return;
      dispatch(markSeen([order]));
    }
    if (await move(order, status)) onMoved?.();
  }

  const buttonFor = (status) => ({
    busy: moving === status,
    disabled: offline || Boolean(moving && moving !== status),
    onPress: () => moveTo(status),
  });

  return (
    <>
      {offline ? (
        <Text variant="meta" align="center">
          {NEEDS_CONNECTION}
        </Text>
      ) : null}
      <ButtonRow>
        <Button
          variant="neutral"
          title={`${MOVES[ending].verb}…`}
          label={MOVES[ending].verb}
          {...buttonFor(ending)}
        />
        <Button title={MOVES[onward].verb} icon={MOVES[onward].icon} {...buttonFor(onward)} />
      </ButtonRow>
      {order.status === 'confirmed' ? <WhereConfirmWas /> : null}
    </>
  );
}

// Holds the place of Confirm, so that a second tap there finds no button.
const WhereConfirmWas = () => (
  <Row style={styles.done}>
    <Icon name="checkmark-circle" size={18} color="info" />
    <Text variant="label" color="info" style={styles.words}>
      You have confirmed this order.
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  done: { minHeight: size.control, justifyContent: 'center' },
  words: { flexShrink: 1 },
});
