import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/components/useTextScale';
import { STATUS_LOOKS } from '@/constants/statusLooks';
import { colors, space } from '@/constants/theme';
import { money } from '@/services/deviceFormat';
import { linesSummary } from '@rules/order-lines';
import { deliveryLabel, otherParty } from './orderWords';

const ITEMS_NAMED = 2;
const NARROWEST_WORDS = 110;
// Room for any status, so that a move never rewraps the name and shifts the rows beneath.
const WIDEST_CHIP = 104;

/**
 * One order in a list, under the name of the party that `role` trades with.
 * `dated` adds the delivery; with `hideParty` the delivery is the title. `tag` is a word such as "New".
 * With `checked` (true or false) it is a checkbox. `action` is `{ title, icon, onPress }`.
 */
export function OrderCard({ order, role, dated, hideParty, tag, checked, action, onPress, onLongPress }) {
  const scale = useTextScale();
  const title = hideParty ? deliveryLabel(order) : otherParty(order, role).name;
  const delivery = dated && !hideParty ? deliveryLabel(order) : null;
  const contents = linesSummary(order.lines, ITEMS_NAMED);
  const total = money(order.total, order.currency);
  const marks = [order.standingOrderId && 'standing order', order.note && 'has a note'];
  const spoken = [title, delivery, tag, contents, STATUS_LOOKS[order.status].label, total, ...marks];
  const selectable = checked !== undefined;

  return (
    <Card highlighted={checked} style={styles.card}>
      <Touchable
        role={selectable ? 'checkbox' : 'button'}
        aria-checked={checked}
        label={spoken.filter(Boolean).join(', ')}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.order}
      >
        {selectable ? (
          <Icon
            name={checked ? 'checkbox' : 'square-outline'}
            size={22}
            color={checked ? 'accent' : 'secondary'}
          />
        ) : null}
        <View style={[styles.words, { flexBasis: NARROWEST_WORDS * scale }]}>
          <View style={styles.heading}>
            <Text variant="cardTitle" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {order.standingOrderId ? <Icon name="repeat" size={16} color="secondary" /> : null}
            {order.note ? <Icon name="chatbox-ellipses-outline" size={15} color="notice" /> : null}
          </View>
          {delivery ? <Text>{delivery}</Text> : null}
          <Text variant="meta" numberOfLines={scale > 1 ? 2 : 1}>
            {tag ? <Text variant="chip" color="accent">{`${tag} · `}</Text> : null}
            {contents}
          </Text>
        </View>
        <View style={[styles.figures, { minWidth: WIDEST_CHIP * scale }]}>
          <StatusChip status={order.status} />
          <Text variant="strong">{total}</Text>
        </View>
      </Touchable>
      {action ? <Button variant="link" {...action} style={styles.action} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  order: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  figures: { alignItems: 'flex-end', gap: 1 },
  action: { borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.divider },
});
