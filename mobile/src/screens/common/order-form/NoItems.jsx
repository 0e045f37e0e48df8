import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { useSupplyQueries } from '@/store/api/supplies';

/** In place of a catalogue that is on its way, could not be fetched, or is empty. */
export function NoItems({ supply }) {
  return (
    <QueryState query={useSupplyQueries(supply)}>
      <EmptyState
        icon="cube-outline"
        title={`${supply.name} has no items yet`}
        text="Ask them to add their products."
      />
    </QueryState>
  );
}
