import { useSyncExternalStore } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { newerRelease } from '@/services/browser/release';
import { InstallOffer } from './InstallOffer';

/** For a role's first screen, where no form is open, so that a restart loses no typing. */
export function WebAppOffers({ hasOrders }) {
  const hasNewerRelease = useSyncExternalStore(newerRelease.subscribe, newerRelease.get);
  if (!hasNewerRelease) return hasOrders ? <InstallOffer /> : null;
  return (
    <Banner
      kind="info"
      icon="refresh"
      title="A new version is ready"
      text="Your drafts and waiting orders are kept."
      action={{ label: 'Update now', onPress: () => location.reload() }}
    />
  );
}
