import * as Linking from 'expo-linking';
import { takeLaunchLink } from '../launchLink';

/** Calls back with `{ uid, target }` for each `app/open?uid=&type=&id=` link, the one that launched the app too. */
export function onPushLink(handler) {
  function read(link) {
    if (!/\bapp\/open\?/.test(link ?? '')) return;
    const { uid, type, id } = Linking.parse(link).queryParams;
    handler({ uid, target: { type, id } });
  }

  takeLaunchLink().then(read);
  const links = Linking.addEventListener('url', ({ url }) => read(url));
  return () => links.remove();
}
