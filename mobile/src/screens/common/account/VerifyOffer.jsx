import { Banner } from '@/components/feedback/Banner';
import { useOpen } from '@/hooks/useOpen';
import { useSaved } from '@/hooks/useSaved';
import { useUser } from '@/hooks/useUser';

const WHY = {
  retailer: 'If you lose your password or your phone, a code lets you back in.',
  distributor: 'If you lose your password or your phone, a code lets you back in. Shops also see “Verified”.',
};

/** Like useState, for whether the offer is on show. Role setup turns it on. */
export const useVerifyOffer = () => useSaved('verifyOffer');

/** Stays on the first screen until both are verified, or it is dismissed. */
export function VerifyOffer() {
  const [isOffered, setOffered] = useVerifyOffer();
  const { role, email, emailVerified, phoneVerified } = useUser();
  const open = useOpen();
  const actions = [
    !emailVerified && { label: email ? 'Verify email' : 'Add an email', onPress: () => open('VerifyEmail') },
    !phoneVerified && { label: 'Verify number', onPress: () => open('VerifyPhone') },
  ].filter(Boolean);
  if (!isOffered || actions.length === 0) return null;

  return (
    <Banner
      kind="info"
      icon="shield-outline"
      title="Keep a way back in"
      text={WHY[role]}
      actions={actions}
      onDismiss={() => setOffered(undefined)}
    />
  );
}
