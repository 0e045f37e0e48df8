import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/base/Icon';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { useLargeText } from '@/components/base/useLargeText';
import { colors, space } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { linesLabel } from '@rules/order-lines';
import { deliveryLabel, otherParty } from './orderWords';

const ITEMS_NAMED = 2;
// Room for any status, so that a move never rewraps the name and shifts the rows beneath.
const WIDEST_CHIP = 104;

/**
 * One order in a list, under the name of the party that `role` trades with.
 * `dated` adds the delivery; with `hideParty` the delivery is the title. `tag` is a word such as "New".
 * With `checked` (true or false) it is a checkbox. `action` is `{ title, icon, onPress }`.
 */
export function OrderTile({ order, role, dated, hideParty, tag, checked, action, style, ...handlers }) {
  const stacked = useLargeText();
  const title = hideParty ? deliveryLabel(order) : otherParty(order, role).name;
  const delivery = dated && !hideParty ? deliveryLabel(order) : null;
  const selectable = checked !== undefined;

  const control = {
    role: selectable ? 'checkbox' : 'button',
    'aria-checked': checked,
    ...handlers,
  };
  const layout = stacked ? styles.stacked : styles.order;

  const face = (
    <>
      {selectable ? (
        <Icon
          name={checked ? 'checkbox' : 'square-outline'}
          size={22}
          color={checked ? 'accent' : 'secondary'}
        />
      ) : null}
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
        </View>
        {delivery ? <Text>{delivery}</Text> : null}
        <Text variant="meta" numberOfLines={stacked ? 2 : 1}>
          {tag ? <Text variant="chip" color="accent">{`${tag} · `}</Text> : null}
          {linesLabel(order.lines, ITEMS_NAMED)}
        </Text>
      </View>
      <View style={stacked ? styles.figuresBelow : styles.figures}>
        <StatusChip status={order.status} />
        <Text variant="strong">{money(order.total, order.currency)}</Text>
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
    <Card highlighted={checked} style={[layout, style]} {...control}>
      {face}
    </Card>
  );
}

const padded = { paddingHorizontal: space.lg, paddingVertical: space.sm };

const styles = StyleSheet.create({
  withAction: { padding: 0, gap: 0 },
  order: { ...padded, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { ...padded, gap: space.xs },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1, minWidth: 0 },
  figures: { minWidth: WIDEST_CHIP, alignItems: 'flex-end', gap: 1 },
  figuresBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.divider },
});
