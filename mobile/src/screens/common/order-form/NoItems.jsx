import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { usePartnerQueries } from '@/store/partners';

/** In place of a catalogue that is on its way, could not be fetched, or is empty. */
export function NoItems({ partner }) {
  return (
    <QueryState query={usePartnerQueries(partner)}>
      <EmptyState
        icon="cube-outline"
        title={`${partner.name} has no items yet`}
        text="Ask them to add their products."
      />
    </QueryState>
  );
}
