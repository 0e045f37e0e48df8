import { StyleSheet } from 'react-native';
import { dateLabel } from '@rules/dates';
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
import { likelySlotOf } from '@/screens/common/order-form/forShop';
import { matchingShops } from '../order-for-shop/matchingShops';
import { usualSummary } from '../order-for-shop/shopWords';

const uidOf = (shop) => shop.uid;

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

function NoneShown({ search, date }) {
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
      title="Every shop has ordered"
      text={`None is missing for ${day}.`}
    />
  );
}

/** `query` is what `useNotOrdered` gives. */
export function NotOrderedList({ query, search }) {
  const { date } = query;
  const shops = matchingShops(query.data ?? [], search);
  return (
    <List
      data={shops}
      keyExtractor={uidOf}
      header={shops.length > 0 && <Text variant="meta">{`No order yet for ${dateLabel(date)}`}</Text>}
      renderItem={({ item }) => <NotOrderedRow shop={item} date={date} />}
      empty={<QueryState query={query}>{() => <NoneShown search={search} date={date} />}</QueryState>}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shop: { flex: 1 },
  actions: { justifyContent: 'flex-end', paddingVertical: space.sm },
});
