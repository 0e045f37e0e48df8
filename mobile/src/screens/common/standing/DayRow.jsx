import { StyleSheet, View } from 'react-native';
import { dateLabel } from '@rules/dates';
import { linesLabel } from '@rules/order-lines';
import { bringsMilk, isOnSchedule, isToBeOrdered, overrideOn } from '@rules/schedule';
import { repetitionReason } from '@rules/schedule-words';
import { isSlotOpen } from '@rules/slots';
import { changedLines } from '@rules/usual-lines';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useTextScale } from '@/components/base/useTextScale';
import { mainPart, space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';

const NAMED_LINES = 3;
const NARROWEST_WORDS = 130;

/** The usual lines stand at the top of the screen, so a day to come says only how it differs from them. */
function summaryOf(repetition, standingOrder, isChanged) {
  if (repetition.state === 'replaced' || !bringsMilk(repetition)) return null;
  if (repetition.order) return `Ordered: ${linesLabel(repetition.lines, NAMED_LINES)}`;
  const changes = changedLines(standingOrder.lines, repetition.lines);
  if (changes.length === 0) return 'As usual';
  const words = linesLabel(changes, NAMED_LINES);
  return isChanged ? `Changed for this day: ${words}` : `As usual, but ${words}`;
}

/** One of the next 14 days: what happens on it, and the one or two things that the shop can do about it. */
export function DayRow({ repetition, standingOrder, inputs, actions }) {
  const open = useOpen();
  const flexBasis = NARROWEST_WORDS * useTextScale();
  const { date, state, order } = repetition;
  // A cancelled order may be from before the slot was changed.
  const { slot } = bringsMilk(repetition) ? repetition : standingOrder;
  const day = dateLabel(date);
  const isOpen = inputs.connected && isSlotOpen(inputs.calendar, date, slot);
  const isChanged = Boolean(overrideOn(standingOrder, date));
  const isPending = state === 'ordered' && order.status === 'pending' && isOnSchedule(standingOrder, date);
  const isAhead = isToBeOrdered(repetition) || isPending;
  const mayChange = isOpen && (isAhead || state === 'unavailable');

  function mainAction() {
    if (state === 'skipped')
      return { title: 'Undo', label: `Undo skip of ${day}`, onPress: () => actions.undoSkip(date) };
    if (isChanged && mayChange) {
      return { title: 'Undo', label: `Undo change to ${day}`, onPress: () => actions.undoChange(date) };
    }
    if (isAhead) return { title: 'Skip', label: `Skip ${day}`, onPress: () => actions.skip(repetition) };
    if (!isOpen || bringsMilk(repetition) || state === 'paused' || mayChange) return null;
    const params = { distributorUid: standingOrder.distributorUid, date, slot };
    return { title: 'Order', label: `Order for ${day}`, onPress: () => open('OrderForm', params) };
  }

  const action = mainAction();
  const summary = summaryOf(repetition, standingOrder, isChanged);
  const reason = state === 'scheduled' ? null : repetitionReason(repetition);
  const standsOut = state === 'changed';
  const isShopsChoice = ['skipped', 'paused', 'replaced'].includes(state);
  const Words = order ? Touchable : View;
  return (
    <Row wrap gap={space.xs} style={styles.row}>
      <Words
        style={[styles.words, { flexBasis }]}
        {...(order && { onPress: () => open('OrderDetail', { orderId: order.id }) })}
      >
        <Row wrap>
          <Text
            variant="cardTitle"
            color={bringsMilk(repetition) ? 'text' : 'secondary'}
            style={!bringsMilk(repetition) && styles.struck}
          >
            {day}
          </Text>
          {order ? <StatusChip status={order.status} /> : null}
        </Row>
        {summary ? (
          <Text variant={standsOut ? 'chip' : 'meta'} color={standsOut ? 'info' : 'secondary'}>
            {summary}
          </Text>
        ) : null}
        {reason ? (
          <Text variant="meta" color={isShopsChoice ? 'secondary' : 'notice'}>
            {reason}
          </Text>
        ) : null}
      </Words>
      <Row gap={space.xs}>
        {mayChange ? (
          <IconButton
            icon="create-outline"
            label={`Change ${day}`}
            color="secondary"
            size={20}
            onPress={() => open('StandingOrderForm', { standingOrderId: standingOrder.id, date })}
          />
        ) : null}
        {action ? <Button variant="link" busy={actions.busy === date} {...action} /> : null}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: space.sm },
  words: { ...mainPart, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
