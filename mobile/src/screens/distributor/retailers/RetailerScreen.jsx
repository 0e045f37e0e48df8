import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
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
import { ShopStandingOrders } from './ShopStandingOrders';

function Shop({ connection }) {
  const { retailerUid, retailerName, orderCount, pendingOrders, lastOrder } = connection;
  const open = useOpen();
  const connected = connection.status === 'accepted';
  const openHistory = () => open('History', { partyUid: retailerUid });

  return (
    <>
      <PartyCard name={retailerName} area={connection.retailerArea} phone={connection.retailerPhone}>
        {!connected && (
          <Banner kind="neutral" title="Not connected" text="This shop cannot order from you now." />
        )}
      </PartyCard>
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

      <ShopStandingOrders retailerUid={retailerUid} />
      {connected && (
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
  const connection = useConnection(route.params.connectionId);
  return (
    <Screen title="Retailer" back scroll onRefresh={connection.refetch}>
      <QueryState query={connection}>{(data) => <Shop connection={data} />}</QueryState>
    </Screen>
  );
}
