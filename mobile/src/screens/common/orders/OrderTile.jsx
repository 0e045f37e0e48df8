import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/base/Icon';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useLargeText } from '@/components/base/useLargeText';
import { colors, space, tones } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { FigureLine } from './FigureLine';
import { deliveryLabel, otherParty } from './orderWords';
import { tileLines } from './tileLines';
import { EnteredByYou, MarkTag, Tick, needsLook, tileControl } from './tileParts';

const ITEMS_NAMED = 2;
// Room for any status, so that a move never rewraps the name and shifts the rows beneath.
const WIDEST_CHIP = 104;
// Room for two lines, so that an edit does not shift the rows beneath either.
const TILE_HEIGHT = 68;

/**
 * One order in a list, under the name of the party that `role` trades with.
 * `dated` adds the delivery; with `hideParty` the delivery is the title.
 * `marks` is `{ tag, change, large }`: a word such as "New", and what `tileLines` takes.
 * With `checked` (true or false) it is a checkbox. `action` is `{ title, icon, onPress }`.
 */
export function OrderTile({
  order,
  role,
  dated,
  hideParty,
  marks = {},
  checked,
  action,
  style,
  ...handlers
}) {
  const stacked = useLargeText();
  const title = hideParty ? deliveryLabel(order) : otherParty(order, role).name;
  const delivery = dated && !hideParty ? deliveryLabel(order) : null;
  const lines = tileLines(order, marks);
  const control = tileControl(checked, handlers);
  const layout = stacked ? styles.stacked : styles.order;

  const face = (
    <>
      <Tick checked={checked} />
      <View style={stacked ? null : styles.words}>
        <View style={styles.heading}>
          <Text variant="cardTitle" numberOfLines={stacked ? undefined : 3} style={styles.title}>
            {title}
          </Text>
          {order.standingOrderId ? (
            <Icon name="repeat" label="standing order" size={16} color="secondary" />
          ) : null}
          {order.note ? (
            <Icon name="chatbox-ellipses-outline" label="has a note" size={15} color="notice" />
          ) : null}
          <MarkTag marks={marks} />
        </View>
        {delivery ? <Text>{delivery}</Text> : null}
        {lines.slice(0, ITEMS_NAMED).map(({ key, ...line }) => (
          <FigureLine key={key} {...line} brief={!stacked} />
        ))}
        {role === 'distributor' ? <EnteredByYou order={order} /> : null}
      </View>
      <View style={stacked ? styles.figuresBelow : styles.figures}>
        <StatusChip status={order.status} />
        <Text variant="strong">{money(order.total, order.currency)}</Text>
        {lines.length > ITEMS_NAMED ? (
          <Text variant="caption">{`+${lines.length - ITEMS_NAMED} more`}</Text>
        ) : null}
      </View>
    </>
  );

  // A list draws thousands without an action, so there the card itself is the button.
  return action ? (
    <Card style={[styles.withAction, style]}>
      <Touchable style={layout} {...control}>
        {face}
      </Touchable>
      <Button variant="link" {...action} style={styles.action} />
    </Card>
  ) : (
    <Card highlighted={checked} style={[layout, needsLook(marks) && styles.needsLook, style]} {...control}>
      {face}
    </Card>
  );
}

const styles = StyleSheet.create({
  withAction: { padding: 0, gap: 0 },
  needsLook: { backgroundColor: tones.notice.tint },
  order: {
    minHeight: TILE_HEIGHT,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  stacked: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  words: { flex: 1, paddingVertical: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, minWidth: 0 },
  figures: { minWidth: WIDEST_CHIP, alignItems: 'flex-end' },
  figuresBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.divider },
});
