import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/components/feedback/toast';
import { useOpen } from '@/hooks/useOpen';
import { keepIfInvite, takeInvite } from '@/services/invites';

/** Keeps an opened invite link through sign-up and Role setup, then shows its distributor. */
export function useInviteLinks(role) {
  const open = useOpen();
  const openKeptInvite = useEffectEvent(async () => {
    const invite = role && (await takeInvite());
    if (!invite) return;
    if (role === 'retailer') open('DistributorList', { invite });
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
