import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconButton } from '@/components/buttons/IconButton';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { StatTile } from '@/components/display/StatTile';
import { Text } from '@/components/base/Text';
import { useOpen } from '@/hooks/useOpen';
import { EndConnectionButton } from '@/screens/common/connections/EndConnectionButton';
import { PartyCard } from '@/screens/common/connections/PartyCard';
import { OrderTile } from '@/screens/common/orders/OrderTile';
import { useConnection } from '@/store/api/connections';
import { ListedShopActions } from '../listed-shops/ListedShopActions';
import { placeLabel } from '../rounds/roundBook';
import { useRounds } from '../rounds/useRounds';
import { ShopStandingOrders } from './ShopStandingOrders';

const NOT_CONNECTED = { title: 'Not connected', text: 'This shop cannot order from you now.' };
const REMOVED = {
  title: 'Removed',
  text: 'This shop is no longer in your list. Its orders stay in History.',
};

function Shop({ connection }) {
  const { retailerUid, retailerName, orderCount, pendingOrders, lastOrder, listed } = connection;
  const open = useOpen();
  const place = useRounds().book.placeOf(connection);
  const connected = connection.status === 'accepted';
  const openHistory = () => open('History', { partyUid: retailerUid });

  return (
    <>
      <PartyCard name={retailerName} area={connection.retailerArea} phone={connection.retailerPhone}>
        {!connected && <Banner kind="neutral" {...(listed ? REMOVED : NOT_CONNECTED)} />}
        {connected && listed && <Text variant="meta">No app. You enter this shop’s orders.</Text>}
        {connected && place && (
          <Button
            variant="link"
            icon="bus-outline"
            title={placeLabel(place)}
            onPress={() => open('Round', { round: place.round })}
          />
        )}
      </PartyCard>
      {connected && (
        <Button icon="add" title="Order for this shop" onPress={() => open('OrderForm', { retailerUid })} />
      )}
      <ButtonRow>
        <StatTile title="Orders" value={orderCount} icon="receipt" onPress={openHistory} />
        <StatTile title="Pending" value={pendingOrders} icon="time" tone="pending" onPress={openHistory} />
      </ButtonRow>

      <SectionTitle
        title="Last order"
        action={lastOrder && <Button variant="link" title="Order history" onPress={openHistory} />}
      />
      {lastOrder ? (
        <OrderTile
          order={lastOrder}
          role="distributor"
          hideParty
          onPress={() => open('OrderDetail', { orderId: lastOrder.id })}
        />
      ) : (
        <Card>
          <Text color="secondary">This shop has not ordered yet.</Text>
        </Card>
      )}

      <ShopStandingOrders connection={connection} />
      {connected && listed && <ListedShopActions connection={connection} />}
      {connected && !listed && (
        <EndConnectionButton
          connection={connection}
          title="Disconnect"
          question={`Disconnect ${retailerName}?`}
          message="Confirmed orders stay for you to finish. The shop is told, and must ask again to order."
          confirmation={`${retailerName} is disconnected`}
          onEnded={() => open('RetailerList', { segment: 'connected' })}
        />
      )}
    </>
  );
}

export function RetailerScreen({ route }) {
  const { connectionId } = route.params;
  const open = useOpen();
  const connection = useConnection(connectionId);
  const edit = connection.data?.listed && connection.data.status === 'accepted' && (
    <IconButton
      icon="create-outline"
      color="accent"
      label="Edit shop"
      onPress={() => open('EditShop', { connectionId })}
    />
  );
  return (
    <Screen title="Retailer" back action={edit} scroll onRefresh={connection.refetch}>
      {!connection.data && connection.error?.code === 'not_found' ? (
        <EmptyState
          icon="storefront-outline"
          title="This shop is not in your list"
          text="If it has been joined to its account, it is under the account’s name."
          action={{ label: 'See all shops', onPress: () => open('RetailerList', { segment: 'connected' }) }}
        />
      ) : (
        <QueryState query={connection}>{(data) => <Shop connection={data} />}</QueryState>
      )}
    </Screen>
  );
}
