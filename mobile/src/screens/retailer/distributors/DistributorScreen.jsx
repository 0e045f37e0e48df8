import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useQueue } from '@/hooks/useQueue';
import { useOpen } from '@/hooks/useOpen';
import { EndConnectionButton } from '@/screens/common/connections/EndConnectionButton';
import { PartyCard } from '@/screens/common/connections/PartyCard';
import { useCalendar } from '@/store/api/calendar';
import { useConnections } from '@/store/api/connections';
import { useItems } from '@/store/api/items';
import { countOf } from '@rules/text';
import { StandingOrderList } from '@/screens/common/standing/StandingOrderList';
import { OrderingHours } from './OrderingHours';
import { PriceList } from './PriceList';
import { relationsOf } from '@/screens/common/connections/relations';
import { RequestActions } from './RequestActions';

function HistoryButton({ distributorUid }) {
  const open = useOpen();
  return (
    <Button
      variant="neutral"
      title="History"
      label="Order history"
      onPress={() => open('History', { partyUid: distributorUid })}
    />
  );
}

function Connected({ connection, items, calendar }) {
  const { distributorUid, distributorName } = connection;
  const open = useOpen();
  const unsent = useQueue().filter(
    ({ kind, state, order }) =>
      kind === 'order' && state === 'waiting' && order.distributorUid === distributorUid,
  );

  return (
    <>
      <PartyCard name={distributorName} area={connection.distributorArea} phone={connection.distributorPhone}>
        <ButtonRow>
          <Button title="New order" onPress={() => open('OrderForm', { distributorUid })} />
          <HistoryButton distributorUid={distributorUid} />
        </ButtonRow>
      </PartyCard>
      <StandingOrderList distributorUid={distributorUid} />
      <PriceList query={items} currency={connection.currency} />
      <OrderingHours query={calendar} />
      <EndConnectionButton
        connection={connection}
        title="Leave distributor"
        question={`Leave ${distributorName}?`}
        message="Confirmed orders stay for them to finish. To order again you must send a new request."
        warning={
          unsent.length > 0 && `${countOf(unsent.length, 'order')} waiting to sync will not be placed.`
        }
        confirmation={`You left ${distributorName}`}
        onEnded={() => open('DistributorList')}
      />
    </>
  );
}

function NotConnected({ relation }) {
  const { uid, businessName, area } = relation.distributor;
  const asked = relation.connection?.status === 'pending' || relation.entry?.state === 'waiting';
  return (
    <>
      <PartyCard name={businessName} area={area}>
        <Banner
          kind="neutral"
          title={asked ? 'Waiting for their answer' : 'Not connected'}
          text="You can see their prices and order once they accept your request."
        />
        <RequestActions relation={relation} prominent />
      </PartyCard>
      <StandingOrderList distributorUid={uid} />
      <HistoryButton distributorUid={uid} />
    </>
  );
}

export function DistributorScreen({ route }) {
  const { distributorUid } = route.params;
  const open = useOpen();
  const connections = useConnections();
  const relation = relationsOf(connections.data ?? [], useQueue()).find(
    ({ distributor }) => distributor.uid === distributorUid,
  );
  const connected = relation?.connection?.status === 'accepted';
  const items = useItems(distributorUid, { skip: !connected });
  const calendar = useCalendar(distributorUid, { skip: !connected });
  const queries = connected ? [connections, items, calendar] : [connections];

  return (
    <Screen title="Distributor" back scroll onRefresh={() => queries.map((query) => query.refetch())}>
      <QueryState query={connections}>
        {connected && <Connected connection={relation.connection} items={items} calendar={calendar} />}
        {relation && !connected && <NotConnected relation={relation} />}
        {!relation && (
          <EmptyState
            icon="business-outline"
            title="This is not one of your distributors"
            action={{ label: 'Find a distributor', onPress: () => open('DistributorList') }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
