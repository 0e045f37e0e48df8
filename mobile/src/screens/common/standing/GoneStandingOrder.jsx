import { EmptyState } from '@/components/feedback/EmptyState';
import { useOpen } from '@/hooks/useOpen';
import { useUser } from '@/hooks/useUser';

const WORDS = {
  retailer: { title: 'This standing order has been deleted', label: 'See your orders', screen: 'Orders' },
  distributor: {
    title: 'This standing order has been deleted, or the shop now keeps it itself',
    label: 'See your shops',
    screen: 'RetailerList',
  },
};

/** A notice, or another phone, can lead to a standing order that is no longer there to change. */
export function GoneStandingOrder() {
  const open = useOpen();
  const { title, label, screen } = WORDS[useUser().role];
  return <EmptyState icon="repeat" title={title} action={{ label, onPress: () => open(screen) }} />;
}
