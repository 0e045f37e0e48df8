import { StyleSheet } from 'react-native';
import { linesSummary } from '@rules/order-lines';
import { droppedReason } from '@rules/schedule-words';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { size } from '@/constants/theme';
import { useOpen } from '@/navigation/useOpen';
import { money } from '@/services/deviceFormat';
import { weekdayLabel } from '../slotWords';

const SENDING = { icon: 'ellipsis-horizontal-circle', color: 'secondary', words: 'One moment…' };
const SAVED = { icon: 'cloud-upload-outline', color: 'neutral', words: 'Saved on this phone' };
const NOT_SENT = { icon: 'alert-circle', color: 'danger', words: 'Could not be sent' };

function progressOf({ offer, entryId }, supply) {
  if (!entryId) return SENDING;
  const state = supply.entries.find(({ id }) => id === entryId)?.state;
  const ordered = {
    icon: 'checkmark-circle',
    color: 'success',
    words: `Ordered for ${weekdayLabel(offer.deliveryDate)}`,
  };
  return { waiting: SAVED, refused: NOT_SENT }[state] ?? ordered;
}

function Taken({ taking, supply, onUndo }) {
  const { icon, color, words } = progressOf(taking, supply);
  return (
    <Row>
      <Row role="status" style={styles.progress}>
        <Icon name={icon} color={color} size={22} />
        <Text variant="button" color={color} style={styles.words}>
          {words}
        </Text>
      </Row>
      <Button variant="outline" title="Undo" disabled={!taking.entryId} onPress={() => onUndo(taking)} />
    </Row>
  );
}

/** The last order again, in one tap. Once taken it stays in place, with Undo away from where the tap was. */
export function OfferBox({ supply, offer, taking, isMain, onOrder, onUndo }) {
  const open = useOpen();
  const { deliveryDate: date, slot, fromOrderId, lines, dropped, total } = offer;
  return (
    <Card dashed>
      <Text variant="meta">{`Your last ${slot} order, at today's prices`}</Text>
      <Text>{linesSummary(lines)}</Text>
      {dropped.length > 0 ? (
        <Text variant="meta" color="notice">{`Left out: ${droppedReason(dropped)}`}</Text>
      ) : null}
      {taking ? (
        <Taken taking={taking} supply={supply} onUndo={onUndo} />
      ) : (
        <Row>
          <Button
            variant={isMain ? 'primary' : 'outline'}
            title={`Order ${weekdayLabel(date)} · ${money(total, supply.currency)}`}
            onPress={() => onOrder(supply, offer)}
            style={styles.order}
          />
          <Button
            variant="outline"
            title="Change"
            onPress={() => open('OrderForm', { distributorUid: supply.uid, date, slot, fromOrderId })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  order: { flex: 1, paddingHorizontal: 8 },
  progress: { flex: 1, minHeight: size.control },
  words: { flexShrink: 1 },
});
