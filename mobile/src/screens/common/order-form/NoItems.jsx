import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';

/** In place of a catalogue that is on its way, could not be fetched, or is empty. */
export function NoItems({ partner, query }) {
  return (
    <QueryState query={query}>
      <EmptyState
        icon="cube-outline"
        title={`${partner.name} has no items yet`}
        text="Ask them to add their products."
      />
    </QueryState>
  );
}
