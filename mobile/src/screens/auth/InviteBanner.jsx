import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { invitedBy, keptInvite } from '@/services/invites';
import { useInviter } from '@/store/api/auth';

/** Names the distributor whose invite link opened the app. */
export function InviteBanner() {
  const [uid, setUid] = useState(null);
  const { data: inviter } = useInviter(uid, { skip: !uid });

  useEffect(() => {
    keptInvite().then(setUid, console.warn);
    const links = Linking.addEventListener('url', ({ url }) => setUid((known) => invitedBy(url) ?? known));
    return () => links.remove();
  }, []);

  if (!inviter) return null;
  return (
    <Banner
      kind="info"
      icon="storefront-outline"
      text={`${inviter.businessName} invites you to order here.`}
    />
  );
}
