import { listOf } from '@rules/text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useQueue } from '@/hooks/useQueue';
import { useOpen } from '@/hooks/useOpen';
import { useConnections } from '@/store/api/connections';
import { relationsOf, statusOf } from './relations';

/** For a shop that cannot order from anybody yet. */
export function NoDistributor() {
  const open = useOpen();
  const { data: connections = [] } = useConnections();
  const asked = relationsOf(connections, useQueue())
    .filter((relation) => ['pending', 'waiting'].includes(statusOf(relation)))
    .map(({ distributor }) => distributor.businessName);
  const onPress = () => open('DistributorList');

  return asked.length > 0 ? (
    <EmptyState
      icon="hourglass-outline"
      title={`Waiting for ${listOf(asked)} to accept`}
      text="You can order as soon as your request is accepted."
      action={{ label: 'See your requests', onPress }}
    />
  ) : (
    <EmptyState
      icon="business-outline"
      title="Search for your distributor to start ordering"
      action={{ label: 'Find distributor', icon: 'search', onPress }}
    />
  );
}
