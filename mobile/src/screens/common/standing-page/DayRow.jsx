import { StyleSheet, View } from 'react-native';
import { dateLabel } from '@rules/dates';
import { requestedLines } from '@rules/order-lines';
import { bringsMilk, isOnSchedule, isToBeOrdered, overrideOn } from '@rules/planning/schedule';
import { repetitionReason } from '@rules/planning/schedule-words';
import { isSlotOpen, takesEdits } from '@rules/slots';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useTextScale } from '@/components/base/useTextScale';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { StatusChip } from '@/components/display/StatusChip';
import { Row } from '@/components/layout/Row';
import { mainPart, space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { partyParams } from '../standing/words';
import { otherDeliveryRemark, summaryOf } from './days';
import { useOrderAgain } from './useOrderAgain';

const NARROWEST = { words: 130, date: 88 };

const SKIPPED = { label: 'Skipped', icon: 'play-skip-forward-outline', tone: 'neutral' };
const NOT_ORDERED = { label: 'Not ordered', icon: 'alert-circle-outline', tone: 'pending' };

/** Skip has the end of the row to itself, and what brings a day back stands before a chip. So neither undoes the other. */
function DayButtons({ repetition, standingOrder, inputs, actions }) {
  const open = useOpen();
  const orderAgain = useOrderAgain(standingOrder);
  const { date, state, order, offer } = repetition;
  const day = dateLabel(date);
  const link = (props) => <Button variant="link" busy={actions.busy === date} {...props} />;
  const orderLink = (onPress) => link({ title: 'Order', label: `Order for ${day}`, onPress });
  if (state === 'waiting') return <StatusChip status="waiting" />;
  if (state === 'skipped') {
    return (
      <Row gap={space.xl}>
        {link({ title: 'Undo', label: `Undo skip of ${day}`, onPress: () => actions.undoSkip(date) })}
        <StatusChip {...SKIPPED} />
      </Row>
    );
  }
  if (state === 'reopened') {
    const lines = overrideOn(standingOrder, date)?.lines;
    return (
      <>
        {orderLink(() =>
          offer ? orderAgain(offer) : actions.orderDay(date, lines ? requestedLines(lines) : null),
        )}
        <StatusChip {...NOT_ORDERED} />
      </>
    );
  }

  // A cancelled order may be from before the slot was changed.
  const { slot } = bringsMilk(repetition) ? repetition : standingOrder;
  const isOpen = inputs.connected && isSlotOpen(inputs.calendar, date, slot);
  const isPending = state === 'ordered' && order.status === 'pending' && isOnSchedule(standingOrder, date);
  const maySkip = isToBeOrdered(repetition) || isPending;
  const mayChange = isPending
    ? inputs.connected && takesEdits(inputs.calendar, date, slot)
    : isOpen && (maySkip || state === 'unavailable');
  const mayOrder = isOpen && !mayChange && !bringsMilk(repetition) && state !== 'paused';
  return (
    <>
      {mayChange ? (
        <IconButton
          icon="create-outline"
          label={`Change ${day}`}
          color="secondary"
          size={20}
          onPress={() => open('StandingOrderForm', { standingOrderId: standingOrder.id, date })}
        />
      ) : null}
      {maySkip
        ? link({
            icon: 'play-skip-forward-outline',
            title: 'Skip',
            label: `Skip ${day}`,
            onPress: () => actions.skip(repetition),
          })
        : null}
      {mayOrder ? orderLink(() => open('OrderForm', { ...partyParams(standingOrder), date, slot })) : null}
    </>
  );
}

/** One of the next 14 days: what happens on it, and what can be done about it. */
export function DayRow(props) {
  const { repetition, standingOrder, inputs } = props;
  const open = useOpen();
  const scale = useTextScale();
  const { date, state, order } = repetition;
  const comes = state === 'waiting' || bringsMilk(repetition);
  const summary = summaryOf(repetition, standingOrder);
  const reason = state === 'skipped' ? null : repetitionReason(repetition);
  const other = comes ? null : otherDeliveryRemark(repetition, inputs);
  const flexBasis = (summary || reason || other ? NARROWEST.words : NARROWEST.date) * scale;
  const standsOut = state === 'changed';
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
            color={comes ? 'text' : 'secondary'}
            style={!comes && !other && styles.struck}
          >
            {dateLabel(date)}
          </Text>
          {order ? <StatusChip status={order.status} /> : null}
        </Row>
        {summary ? (
          <Text variant={standsOut ? 'chip' : 'meta'} color={standsOut ? 'info' : 'secondary'}>
            {summary}
          </Text>
        ) : null}
        {reason ? (
          <Text variant="meta" color={state === 'paused' || state === 'replaced' ? 'secondary' : 'notice'}>
            {reason}
          </Text>
        ) : null}
        {other ? (
          <Text variant="meta" color="notice">
            {other}
          </Text>
        ) : null}
      </Words>
      <Row gap={space.sm}>
        <DayButtons {...props} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: space.sm },
  words: { ...mainPart, gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
