import { useEffect, useRef } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useQueue } from '@/hooks/useQueue';
import { OpenInAppOffer } from '@/screens/common/connections/OpenInAppOffer';
import { useConnections } from '@/store/api/connections';
import { DistributorCard } from './DistributorCard';
import { relationWithMatch, relationsOf } from '@/screens/common/connections/relations';
import { SearchBox } from './SearchBox';
import { SearchMessage } from './SearchMessage';
import { useDistributorSearch } from './useDistributorSearch';

function Distributors({ invite, navigation }) {
  const box = useRef(null);
  const search = useDistributorSearch(invite);
  const connections = useConnections();
  const relations = relationsOf(connections.data ?? [], useQueue());
  const match = search.state === 'found' ? search.match : undefined;
  const others = relations.filter(({ distributor }) => distributor.uid !== match?.uid);

  // Once the inviting distributor is in the shop's list, leaving this screen clears the invite.
  const isInviteInList = relations.some(({ distributor }) => distributor.uid === invite);
  useEffect(() => {
    if (isInviteInList)
      return navigation.addListener('blur', () => navigation.setParams({ invite: undefined }));
  }, [isInviteInList, navigation]);

  return (
    <Screen
      title="Distributors"
      scroll
      onRefresh={connections.refetch}
      toolbar={
        <SearchBox ref={box} text={search.text} onChange={search.setText} onSubmit={search.searchNow} />
      }
    >
      <SearchMessage search={search} />
      {match && (
        <DistributorCard key={match.uid} relation={relationWithMatch(relations, match)} match={match} />
      )}
      {match && invite && !search.text && !isInviteInList && <OpenInAppOffer invite={invite} />}

      {others.length > 0 && <SectionTitle title="Your distributors" />}
      {others.map((relation) => (
        <DistributorCard key={relation.distributor.uid} relation={relation} />
      ))}
      {relations.length === 0 && search.state === 'idle' && (
        <QueryState query={connections} rows={2}>
          <EmptyState
            icon="business-outline"
            title="Search for your distributor to start ordering"
            text="Type or paste their mobile number, email or invite link."
            action={
              search.text
                ? undefined
                : { label: 'Search', icon: 'search', onPress: () => box.current.focus() }
            }
          />
        </QueryState>
      )}
    </Screen>
  );
}

// A new invite starts with an empty box, whatever was typed before it.
export function DistributorListScreen({ route, navigation }) {
  const invite = route.params?.invite;
  return <Distributors key={invite} invite={invite} navigation={navigation} />;
}
