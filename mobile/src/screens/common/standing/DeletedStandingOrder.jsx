import { EmptyState } from '@/components/feedback/EmptyState';
import { useOpen } from '@/hooks/useOpen';

/** A notice, or another phone, can lead to a standing order that has since been deleted. */
export function DeletedStandingOrder() {
  const open = useOpen();
  return (
    <EmptyState
      icon="repeat"
      title="This standing order has been deleted"
      action={{ label: 'See your orders', onPress: () => open('Orders') }}
    />
  );
}
