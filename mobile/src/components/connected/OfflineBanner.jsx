import { useIsOffline } from '@/hooks/useIsOffline';
import { useQueue } from '@/hooks/useQueue';
import { countOf } from '@rules/text';
import { Banner } from '../feedback/Banner';

export function OfflineBanner() {
  const offline = useIsOffline();
  const waiting = useQueue().filter((entry) => entry.state === 'waiting');
  if (!offline) return null;

  const orders = waiting.filter((entry) => entry.order).length;
  const what = orders > 0 ? countOf(orders, 'order') : countOf(waiting.length, 'request');
  const text =
    waiting.length > 0 ? `${what} will be sent when the signal is back.` : 'Showing what was last saved.';
  return <Banner flush icon="cloud-offline-outline" title="Offline" text={text} />;
}
