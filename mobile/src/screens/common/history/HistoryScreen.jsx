import { useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Segments } from '@/components/forms/Segments';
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
import { shareText } from '../sharing';
import { HistoryFilters } from './HistoryFilters';
import { PARTIES } from './parties';
import { PartyTotal } from './PartyTotal';
import { StatementCard } from './StatementCard';
import { statementText } from './statementWords';
import { useRange } from './useRange';
import { useTotals } from './useTotals';

const monthOf = ({ deliveryDate }) =>
  `${dayAndMonth(deliveryDate).split(' ')[1]} ${deliveryDate.slice(0, 4)}`;

const underMonths = (orders) =>
  orders.flatMap((order, place) => {
    const month = monthOf(order);
    return place > 0 && month === monthOf(orders[place - 1]) ? [order] : [{ id: month, month }, order];
  });

const partyRow = (total) => ({ id: `${total.uid} ${total.currency}`, party: total });

const kindOf = (row) => ['month', 'party'].find((kind) => row[kind]) ?? 'order';

export function HistoryScreen({ navigation, route }) {
  const open = useOpen();
  const { role, businessName } = useUser();
  const isShop = role === 'retailer';
  const party = PARTIES[role];
  const partyUid = route.params?.partyUid;
  const [picked, setPicked] = useState(null);
  const [range, setRange] = useRange(partyUid);
  const [view, setView] = useState('orders');
  const filters = { [`${party.role}Uid`]: partyUid, ...range };
  const query = useHistory(filters);
  const totals = useTotals(filters);
  const statement = totals.data;
  const hasParties = !partyUid && statement?.parties.length > 0;
  const showsParties = hasParties && view === 'parties';
  const { data: connections = [] } = useConnections(undefined, { skip: !isShop });
  const orders = query.data ?? [];
  const hasMore = query.hasMore && !showsParties;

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

  function renderItem({ item }) {
    if (item.month) return <SectionTitle title={item.month} />;
    if (item.party) return <PartyTotal total={item.party} onPress={() => pickParty(item.party)} />;
    return (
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
  }

  const share = () => shareText(statementText(statement, { ownName: businessName, partyName, range }));

  const views = [
    { value: 'orders', label: 'Orders' },
    { value: 'parties', label: party.byEach },
  ];
  const header = orders.length > 0 && (
    <>
      <StatementCard query={totals} filters={filters} />
      {hasParties ? <Segments label="List" options={views} value={view} onChange={setView} /> : null}
    </>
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
      action={
        statement?.totals.length > 0 && (
          <IconButton icon="share-outline" label="Share totals" onPress={share} />
        )
      }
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
        header={header}
        data={showsParties ? statement.parties.map(partyRow) : underMonths(orders)}
        renderItem={renderItem}
        getItemType={kindOf}
        empty={<QueryState query={query}>{empty}</QueryState>}
        footer={hasMore && query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
        loadingMore={hasMore && !query.error}
        onEndReached={hasMore ? query.loadMore : undefined}
        onRefresh={() => [query.refetch(), totals.refetch()]}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 0 }}
      />
    </Screen>
  );
}
