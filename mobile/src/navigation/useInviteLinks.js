import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/toast';
import { keepIfInvite, takeInvite } from '@/services/invites';
import { pathTo } from './routes';

/** Keeps an opened invite link through sign-up and Role setup, then shows its distributor. */
export function useInviteLinks(navigation, role) {
  const openKeptInvite = useEffectEvent(async () => {
    const invite = role && (await takeInvite());
    if (!invite) return;
    if (role === 'retailer') navigation.navigate(...pathTo(role, 'DistributorList', { invite }));
    else showToast({ kind: 'info', text: 'That invite is for shops. You are signed in as a distributor.' });
  });

  useEffect(() => {
    openKeptInvite();
    const links = Linking.addEventListener('url', ({ url }) => {
      keepIfInvite(url);
      openKeptInvite();
    });
    return () => links.remove();
  }, []);
}
