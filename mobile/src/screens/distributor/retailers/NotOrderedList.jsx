import { lightFormat } from 'date-fns/lightFormat';
import { StyleSheet } from 'react-native';
import { dateLabel, fromLocalTime } from '@rules/dates';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { CallButton } from '@/components/display/CallButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { useLargeText } from '@/components/base/useLargeText';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/layout/List';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { useServerNow } from '@/hooks/useServerNow';
import { likelySlotOf } from '@/screens/common/order-form/forShop';
import { usualSummary } from '../order-for-shop/shopWords';

const uidOf = (shop) => shop.uid;

function Reminded({ at }) {
  const [day, time] = [fromLocalTime(at), lightFormat(at, 'HH:mm')];
  const isToday = day === fromLocalTime(useServerNow());
  return (
    <Text variant="meta" color="accent">
      {isToday ? `Reminded at ${time}` : `Reminded on ${dateLabel(day)} at ${time}`}
    </Text>
  );
}

function NotOrderedRow({ shop, date }) {
  const open = useOpen();
  const isStacked = useLargeText();
  const { uid, name, phone, connectionId, entries } = shop;
  const refused = entries.find(({ state, order }) => state === 'refused' && order.deliveryDate === date);
  return (
    <Card rows style={!isStacked && styles.card}>
      <ListRow
        title={name}
        subtitle={usualSummary(shop, likelySlotOf(shop, date))}
        onPress={() => open('Retailer', { connectionId })}
        style={!isStacked && styles.shop}
      >
        {shop.remindedAt ? <Reminded at={shop.remindedAt} /> : null}
        {refused ? (
          <Text variant="meta" color="danger">
            Your order for this shop was not sent.
          </Text>
        ) : null}
      </ListRow>
      <Row style={styles.actions}>
        <CallButton name={name} phone={phone} />
        <Button
          variant="outline"
          compact
          title="Order"
          label={`Order for ${name}`}
          onPress={() => open('OrderForm', { retailerUid: uid, date, entryKey: refused?.id })}
        />
      </Row>
    </Card>
  );
}

function leftOutSentences({ onHoliday, standing }) {
  return [
    onHoliday === 1 && '1 shop is on holiday and is not listed.',
    onHoliday > 1 && `${onHoliday} shops are on holiday and are not listed.`,
    standing === 1 && '1 shop has a standing order coming and is not listed.',
    standing > 1 && `${standing} shops have a standing order coming and are not listed.`,
  ].filter(Boolean);
}

function NoneShown({ search, date, isPartial }) {
  const day = dateLabel(date);
  return search ? (
    <EmptyState
      icon="search"
      title="No shop matches"
      text={`Shops that have ordered for ${day} are left out.`}
    />
  ) : (
    <EmptyState
      icon="checkmark-circle-outline"
      title={isPartial ? 'No shop is left to order' : 'Every shop has ordered'}
      text={isPartial ? `None of these shops is missing for ${day}.` : `None is missing for ${day}.`}
    />
  );
}

/** `query` is what `useNotOrdered` gives. */
export function NotOrderedList({ query, search, round }) {
  const { date, shown: shops } = query;
  const leftOut = query.data ? leftOutSentences(query) : [];
  const isPartial = Boolean(round) || leftOut.length > 0;
  return (
    <List
      data={shops}
      keyExtractor={uidOf}
      header={shops.length > 0 && <Text variant="meta">{`No order yet for ${dateLabel(date)}`}</Text>}
      renderItem={({ item }) => <NotOrderedRow shop={item} date={date} />}
      empty={
        <QueryState query={query}>
          {() => <NoneShown search={search} date={date} isPartial={isPartial} />}
        </QueryState>
      }
      footer={leftOut.length > 0 && <Text variant="meta">{leftOut.join('\n')}</Text>}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shop: { flex: 1 },
  actions: { justifyContent: 'flex-end', paddingVertical: space.sm },
});
