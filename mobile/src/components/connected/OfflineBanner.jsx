import { useIsOffline, useIsServerDown } from '@/hooks/useIsOffline';
import { useQueue } from '@/hooks/useQueue';
import { countOf } from '@rules/text';
import { Banner } from '../feedback/Banner';

const NO_SIGNAL = { title: 'Offline', untilBack: (what) => `${what} will be sent when the signal is back.` };
const SERVER_DOWN = {
  title: 'The server is not answering',
  untilBack: (what) => `${what} will be sent when it is back.`,
};

export function OfflineBanner() {
  const offline = useIsOffline();
  const { title, untilBack } = useIsServerDown() ? SERVER_DOWN : NO_SIGNAL;
  const waiting = useQueue().filter((entry) => entry.state === 'waiting');
  if (!offline) return null;

  const orders = waiting.filter((entry) => entry.order).length;
  const what = orders > 0 ? countOf(orders, 'order') : countOf(waiting.length, 'request');
  const text = waiting.length > 0 ? untilBack(what) : 'Showing what was last saved.';
  return <Banner flush icon="cloud-offline-outline" title={title} text={text} />;
}
