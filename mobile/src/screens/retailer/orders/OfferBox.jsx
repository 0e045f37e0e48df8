import { StyleSheet, View } from 'react-native';
import { repetitionsOn } from '@rules/planning/schedule';
import { droppedReason } from '@rules/planning/schedule-words';
import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { mainPart, size, space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { money } from '@/services/deviceFormat';
import { LineList } from '@/screens/common/quantities/LineList';
import { closesUnderDate, weekdayLabel } from '@/screens/common/slots/slotWords';

const NARROWEST = { main: 170, side: 92 };

const SENDING = { icon: 'ellipsis-horizontal-circle', color: 'secondary', words: 'One moment…' };
const SAVED = { icon: 'cloud-upload-outline', color: 'neutral', words: 'Waiting to sync' };

function progressOf({ offer, entryId }, partner) {
  if (!entryId) return SENDING;
  const state = partner.entries.find(({ id }) => id === entryId)?.state;
  const ordered = {
    icon: 'checkmark-circle',
    color: 'success',
    words: `Ordered for ${weekdayLabel(offer.deliveryDate)}`,
  };
  return state === 'waiting' ? SAVED : ordered;
}

function Progress({ tappedOffer, partner }) {
  const { icon, color, words } = progressOf(tappedOffer, partner);
  return (
    <Row role="status" style={styles.progress}>
      <Icon name={icon} color={color} size={22} />
      <Text variant="button" color={color} style={styles.words}>
        {words}
      </Text>
    </Row>
  );
}

/** The same two places before and after the tap, side by side or stacked, so Undo is never where Order was. */
function Places({ main, side }) {
  const scale = useTextScale();
  return (
    <Row wrap style={styles.places}>
      <View style={[styles.main, { flexBasis: NARROWEST.main * scale }]}>{main}</View>
      <View style={[mainPart, { flexBasis: NARROWEST.side * scale }]}>{side}</View>
    </Row>
  );
}

/** The usual order, in one tap. Once ordered it stays in place, with Undo away from where the tap was. */
export function OfferBox({ partner, offer, title, tappedOffer, isMain, onOrder, onUndo }) {
  const open = useOpen();
  const { deliveryDate: date, slot, fromOrderId, lines, dropped, total, reopened } = offer;
  const closing = closesUnderDate(partner.calendar, date, slot);

  function change() {
    // A stopped repetition has no order to start from, so its standing order's own form opens on that day.
    const repetition = !fromOrderId && repetitionsOn(partner, date).find((each) => each.slot === slot);
    if (repetition) open('StandingOrderForm', { standingOrderId: repetition.standingOrder.id, date });
    else open('OrderForm', { distributorUid: partner.uid, date, slot, fromOrderId });
  }

  return (
    <View style={styles.offer}>
      <View>
        {title ? <Text variant="cardTitle">{title}</Text> : null}
        <Text variant="meta">{`Your usual ${slot} order · ${closing}`}</Text>
        {reopened && !tappedOffer ? (
          <Text variant="chip" color="notice">
            This was stopped, and can be had again. It comes only if you order it.
          </Text>
        ) : null}
      </View>
      <LineList lines={lines} />
      {dropped.length > 0 ? (
        <Text variant="meta" color="notice">{`Left out: ${droppedReason(dropped)}`}</Text>
      ) : null}
      {tappedOffer ? (
        <Places
          main={<Progress tappedOffer={tappedOffer} partner={partner} />}
          side={
            <Button
              variant="outline"
              title="Undo"
              disabled={!tappedOffer.entryId}
              onPress={() => onUndo(tappedOffer)}
            />
          }
        />
      ) : (
        <Places
          main={
            <Button
              variant={isMain ? 'primary' : 'outline'}
              title={`Order ${weekdayLabel(date)} · ${money(total, partner.currency)}`}
              onPress={() => onOrder(partner, offer)}
              style={styles.order}
            />
          }
          side={<Button variant="outline" title="Change" onPress={change} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 6, paddingVertical: space.md },
  places: { marginTop: 6 },
  main: { ...mainPart, flexGrow: 9 },
  order: { paddingHorizontal: 8 },
  progress: { minHeight: size.control },
  words: { flexShrink: 1 },
});
