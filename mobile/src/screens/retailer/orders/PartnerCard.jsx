import { StyleSheet, View } from 'react-native';
import { dateLabel } from '@rules/dates';
import { dayOf } from '@rules/slots';
import { countOf } from '@rules/text';
import { Avatar } from '@/components/display/Avatar';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { slotLook } from '@/constants/looks';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { closesInFull } from '@/screens/common/slots/slotWords';
import { RepetitionRow } from '@/screens/common/standing/RepetitionRow';
import { OfferBox } from './OfferBox';
import { OrderRow } from './OrderRow';
import { WaitingRow } from './WaitingRow';

const NONE = [];

function summaryOf({ partner: { connected, calendar }, date, isClosed, offers, rows }) {
  if (!connected) return 'No longer connected';
  if (isClosed) return 'Closed on this day';
  const slot = offers[0]?.offer.slot;
  if (slot && dayOf(calendar, date)) return `${slotLook(slot).label} ${closesInFull(calendar, date, slot)}`;
  return rows.length > 0 ? countOf(rows.length, 'order') : 'Standing order';
}

/** One distributor on one date or, with no `date`, on several. `showsDate` is for when the heading cannot. */
export function PartnerCard({ card, showsDate, mainOffer, oneTap }) {
  const open = useOpen();
  const { partner, date, offers = NONE, rows, repetitions = NONE } = card;
  const summary = summaryOf({ ...card, offers });
  return (
    <Card rows role="group" aria-label={`${partner.name}, ${date ? dateLabel(date) : 'later'}`}>
      <ListRow
        left={<Avatar name={partner.name} />}
        title={partner.name}
        subtitle={showsDate ? `${dateLabel(date)} · ${summary}` : summary}
      />
      {offers.map(({ offer, tappedOffer }) => (
        <View key={offer.slot} style={styles.offer}>
          <OfferBox
            partner={partner}
            offer={offer}
            tappedOffer={tappedOffer}
            isMain={offer === mainOffer}
            onOrder={oneTap.order}
            onUndo={oneTap.undo}
          />
        </View>
      ))}
      {rows.length + repetitions.length > 0 ? <Divider /> : null}
      {rows.map(({ key, order, entry }) =>
        entry ? (
          <WaitingRow key={key} entry={entry} dated={!date} />
        ) : (
          <OrderRow
            key={key}
            order={order}
            status={order.status}
            dated={!date}
            warning={order.rejectReason ?? order.cancelReason}
            onPress={() => open('OrderDetail', { orderId: order.id })}
          />
        ),
      )}
      {repetitions.map((repetition) => (
        <RepetitionRow key={repetition.standingOrder.id} repetition={repetition} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ offer: { paddingBottom: space.md } });
