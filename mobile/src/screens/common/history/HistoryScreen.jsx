import { useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { List } from '@/components/layout/List';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useUser } from '@/hooks/useUser';
import { useOpen } from '@/hooks/useOpen';
import { useConnections } from '@/store/api/connections';
import { useHistory } from '@/store/api/orders';
import { dayAndMonth } from '@rules/dates';
import { OrderTile } from '../orders/OrderTile';
import { otherParty } from '../orders/orderWords';
import { HistoryFilters } from './HistoryFilters';
import { PARTIES } from './parties';

const monthOf = ({ deliveryDate }) =>
  `${dayAndMonth(deliveryDate).split(' ')[1]} ${deliveryDate.slice(0, 4)}`;

const underMonths = (orders) =>
  orders.flatMap((order, place) => {
    const month = monthOf(order);
    return place > 0 && month === monthOf(orders[place - 1]) ? [order] : [{ id: month, month }, order];
  });

export function HistoryScreen({ navigation, route }) {
  const open = useOpen();
  const { role } = useUser();
  const isShop = role === 'retailer';
  const party = PARTIES[role];
  const partyUid = route.params?.partyUid;
  const [picked, setPicked] = useState(null);
  const [range, setRange] = useState({});
  const query = useHistory({
    ...(isShop ? { distributorUid: partyUid } : { retailerUid: partyUid }),
    ...range,
  });
  const { data: connections = [] } = useConnections(undefined, { skip: !isShop });
  const orders = query.data ?? [];

  const nameOnOrders =
    orders.length > 0 ? otherParty(orders[0], role).name : `One ${party.one.toLowerCase()}`;
  const partyName = partyUid ? (picked?.uid === partyUid ? picked.name : nameOnOrders) : null;

  function pickParty(chosen) {
    setPicked(chosen);
    navigation.setParams({ partyUid: chosen?.uid });
  }

  function clearFilters() {
    pickParty(null);
    setRange({});
  }

  const mayOrderAgain = ({ distributorUid }) =>
    connections.some(
      (connection) => connection.distributorUid === distributorUid && connection.status === 'accepted',
    );

  const renderItem = ({ item }) =>
    item.month ? (
      <SectionTitle title={item.month} />
    ) : (
      <OrderTile
        order={item}
        role={role}
        dated
        onPress={() => open('OrderDetail', { orderId: item.id })}
        action={
          mayOrderAgain(item) && {
            title: 'Order again',
            icon: 'refresh',
            onPress: () => open('OrderForm', { fromOrderId: item.id }),
          }
        }
      />
    );

  const empty =
    partyUid || range.from || range.to ? (
      <EmptyState
        icon="search-outline"
        title="No orders match"
        action={{ label: 'Clear filters', onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No orders yet"
        text="Every order will be kept here."
        action={{ label: 'Go to Orders', onPress: () => open('Orders') }}
      />
    );

  return (
    <Screen
      title="History"
      back={!isShop}
      toolbar={
        <HistoryFilters
          party={party}
          partyName={partyName}
          onParty={pickParty}
          range={range}
          onRange={setRange}
        />
      }
    >
      <List
        key={[partyUid, range.from, range.to].join()}
        data={underMonths(orders)}
        renderItem={renderItem}
        getItemType={(item) => (item.month ? 'month' : 'order')}
        empty={<QueryState query={query}>{empty}</QueryState>}
        footer={query.hasMore && query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
        loadingMore={query.hasMore && !query.error}
        onEndReached={query.loadMore}
        onRefresh={query.refetch}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      />
    </Screen>
  );
}
