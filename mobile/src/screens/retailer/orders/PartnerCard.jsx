import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { dateLabel } from '@rules/dates';
import { CallButton } from '@/components/display/CallButton';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/base/Text';
import { useOpen } from '@/hooks/useOpen';
import { closedAt } from '@/screens/common/slots/slotWords';
import { RepetitionRow } from '@/screens/common/standing/RepetitionRow';
import { OfferBox } from './OfferBox';
import { OrderRow } from '@/screens/common/orders/OrderRow';
import { WaitingRow } from '@/screens/common/queue/WaitingRow';

const NONE = [];

/** Why less is coming than the shop may expect. `hasMore` says that the card has something else to show. */
function warningsOf({ partner: { connected, calendar }, date, isClosed, stopped, missed = NONE }, hasMore) {
  if (!connected) return ['No longer connected'];
  if (isClosed) return ['Closed on this day'];
  if (stopped) return [`No more deliveries in the ${stopped}. No milk is ordered.`];
  return missed.map((slot) => {
    const closed = closedAt(calendar, date, slot);
    return hasMore || missed.length > 1
      ? `${closed}. No ${slot} milk is ordered.`
      : `${closed}. No milk is ordered.`;
  });
}

function Heading({ partner, title, warnings }) {
  const hasWarnings = warnings.length > 0;
  return (
    <ListRow
      title={title}
      right={hasWarnings ? <CallButton name={partner.name} phone={partner.phone} /> : null}
      style={hasWarnings ? null : styles.nameAlone}
    >
      {warnings.map((warning) => (
        <Text key={warning} variant="chip" color="notice">
          {warning}
        </Text>
      ))}
    </ListRow>
  );
}

/** One distributor on one date or, with no `date`, on several. `showsDate` is for when the heading cannot. */
export function PartnerCard({ card, showsDate, mainOffer, oneTap }) {
  const open = useOpen();
  const { partner, date, offers = NONE, rows, repetitions = NONE } = card;
  const name = showsDate ? `${partner.name} · ${dateLabel(date)}` : partner.name;
  const warnings = warningsOf(card, offers.length + rows.length + repetitions.length > 0);
  // An offer or a placed order that comes first carries the name itself.
  const hasHeading = warnings.length > 0 || !(offers.length > 0 || (rows.length > 0 && !rows[0].entry));
  const titleAt = (place) => (place === 0 && !hasHeading ? name : undefined);

  const parts = [
    ...offers.map(({ offer, tappedOffer }, place) => (
      <OfferBox
        key={offer.slot}
        title={titleAt(place)}
        partner={partner}
        offer={offer}
        tappedOffer={tappedOffer}
        isMain={offer === mainOffer}
        onOrder={oneTap.order}
        onUndo={oneTap.undo}
      />
    )),
    ...rows.map(({ key, order, entry }, place) =>
      entry ? (
        <WaitingRow key={key} entry={entry} dated={!date} />
      ) : (
        <OrderRow
          key={key}
          title={titleAt(offers.length + place)}
          order={order}
          status={order.status}
          dated={!date}
          warning={order.rejectReason ?? order.cancelReason}
          onPress={() => open('OrderDetail', { orderId: order.id })}
        />
      ),
    ),
    ...repetitions.map((repetition) => (
      <RepetitionRow key={repetition.standingOrder.id} repetition={repetition} />
    )),
  ];

  return (
    <Card rows role="group" aria-label={`${partner.name}, ${date ? dateLabel(date) : 'later'}`}>
      {hasHeading ? <Heading partner={partner} title={name} warnings={warnings} /> : null}
      {parts.map((part, place) => (
        <Fragment key={part.key}>
          {place > 0 || warnings.length > 0 ? <Divider /> : null}
          {part}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ nameAlone: { paddingTop: 12, paddingBottom: 0, marginBottom: -6 } });
