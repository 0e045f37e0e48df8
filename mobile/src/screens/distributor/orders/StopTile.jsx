import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { StatusChip } from '@/components/display/StatusChip';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { mainPart, radius, space, tones } from '@/constants/theme';
import { noteSentence } from '@/screens/common/orders/ChangeLines';
import { EnteredByYou, MarkTag, Tick, needsLook, tileControl } from '@/screens/common/orders/tileParts';
import { LineList } from '@/screens/common/quantities/LineList';
import { lineKey } from '@rules/order-changes';

const NARROWEST_NAME = 110;

/** The order's lines before a NetChange. */
function linesBefore(order, change) {
  const changed = new Set(change.lines.map(lineKey));
  return [
    ...order.lines.filter((line) => !changed.has(lineKey(line))),
    ...change.lines.filter(({ from }) => from > 0).map((line) => ({ ...line, quantity: line.from })),
  ];
}

/** An order as a stop of a round, with its `number`, every line and its note. The rest is as for an OrderTile. */
export function StopTile({ order, number, marks = {}, checked, style, children, ...handlers }) {
  const { change, large = [] } = marks;
  const flexBasis = NARROWEST_NAME * useTextScale();
  const note = change?.orderNote ? noteSentence(change.orderNote) : order.note;
  return (
    <Card
      highlighted={checked}
      style={[styles.card, needsLook(marks) && styles.needsLook, style]}
      {...(handlers.onPress && tileControl(checked, handlers))}
    >
      <Row wrap gap={6} style={styles.heading}>
        <Tick checked={checked} />
        <Text variant="cardTitle" style={[mainPart, { flexBasis }]}>
          {Number.isInteger(number) ? <Text variant="cardTitle" color="accent">{`${number}  `}</Text> : null}
          {order.retailerName}
        </Text>
        <MarkTag marks={marks} />
        <StatusChip status={order.status} />
      </Row>
      <LineList
        lines={order.lines}
        orderedLines={order.orderedLines}
        changes={order.changes}
        before={change ? linesBefore(order, change) : undefined}
        remarks={Object.fromEntries(large.map(({ itemId, usual }) => [itemId, `usually ${usual}`]))}
      />
      {note ? (
        <View style={styles.note}>
          <Icon name="chatbox-ellipses-outline" label="Note" size={16} color="notice" />
          <Text variant="meta" color="notice" style={styles.noteText}>
            {note}
          </Text>
        </View>
      ) : null}
      {children ?? <EnteredByYou order={order} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.xs, alignItems: 'stretch' },
  needsLook: { backgroundColor: tones.notice.tint },
  heading: { justifyContent: 'flex-end' },
  note: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: tones.notice.tint,
  },
  noteText: { flex: 1 },
});
