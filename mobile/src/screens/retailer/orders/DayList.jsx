import { Fragment } from 'react';
import { dateLabel, fromLocalTime } from '@rules/dates';
import { Card } from '@/components/layout/Card';
import { NoticeList } from '@/components/connected/NoticeList';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { useServerNow } from '@/hooks/useServerNow';
import { NoDistributor } from '@/screens/common/connections/NoDistributor';
import { DraftList } from '@/screens/common/order-form/DraftList';
import { EntryCard } from '@/screens/common/queue/EntryCard';
import { useHolidays } from '@/store/api/holidays';
import { partnerFor } from '@/store/partners';
import { HolidayList } from '../holidays/HolidayList';
import { arrangeDays } from './days';
import { Holidays } from './Holidays';
import { PartnerCard } from './PartnerCard';
import { useOneTap } from './useOneTap';

export function DayList({ partners }) {
  const oneTap = useOneTap();
  const { queueProblems, days, later, laterHolidays } = arrangeDays(
    partners,
    oneTap.justOrdered,
    fromLocalTime(useServerNow()),
    useHolidays().data,
  );
  const canOrder = partners.some((partner) => partner.connected);
  const cards = days.flatMap((day) => day.cards);
  const firstOfferOf = (partner) =>
    cards.find((card) => card.partner === partner && card.offers.length > 0)?.offers[0].offer;

  // Messages come first, unless they would push a one-tap order down the screen.
  const lastLeadingOffer = days[0].cards.filter((card) => card.offers.length > 0).at(-1);
  const messages = (
    <>
      {queueProblems.map(({ partner, entry }) => (
        <EntryCard key={entry.id} partner={partner} entry={entry} />
      ))}
      <NoticeList />
      <DraftList partnerFor={(party) => partnerFor(partners, party)} />
    </>
  );

  return (
    <>
      {lastLeadingOffer ? null : messages}
      {days
        .filter((day) => canOrder || day.cards.length > 0)
        .map((day) => (
          <Fragment key={day.title}>
            <SectionTitle title={day.title} detail={day.date && dateLabel(day.date)} />
            {day.holiday ? <HolidayList holidays={[day.holiday]} /> : null}
            {day.cards.map((card) => (
              <Fragment key={card.partner.uid}>
                <PartnerCard
                  card={card}
                  showsDate={!day.date}
                  mainOffer={firstOfferOf(card.partner)}
                  oneTap={oneTap}
                />
                {card === lastLeadingOffer ? messages : null}
              </Fragment>
            ))}
            {day.cards.length === 0 && !day.holiday ? (
              <Card>
                <Text color="secondary" align="center">
                  No orders for this day
                </Text>
              </Card>
            ) : null}
          </Fragment>
        ))}
      {later.length > 0 ? <SectionTitle title="Later" /> : null}
      {later.map((card) => (
        <PartnerCard key={card.partner.uid} card={card} />
      ))}
      {canOrder ? <Holidays later={laterHolidays} /> : <NoDistributor />}
    </>
  );
}
