import { useIsOffline } from '@/hooks/useIsOffline';
import { useQueue } from '@/hooks/useQueue';
import { Banner } from '../Banner';

export function OfflineBanner() {
  const offline = useIsOffline();
  const waiting = useQueue().filter((entry) => entry.state === 'waiting').length;
  if (!offline) return null;

  const text =
    waiting > 0 ? `${waiting} will be sent when the signal is back.` : 'Showing what was last saved.';
  return <Banner flush icon="cloud-offline-outline" title="Offline" text={text} />;
}
