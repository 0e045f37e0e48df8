import { Button } from '@/components/buttons/Button';
import { invitedBy } from '@/services/invites';

// Read as the bundle loads, before navigation rewrites the browser's address.
const openedInvite = invitedBy(location.pathname);
const onPhone = matchMedia('(pointer: coarse)').matches;

/** A browser cannot tell whether the app is installed, so this is only ever an offer. */
export function OpenInAppOffer({ invite = openedInvite }) {
  if (!invite || !onPhone) return null;
  return (
    <Button
      variant="link"
      role="link"
      icon="open-outline"
      title="Have the app? Open this invite there"
      href={`milkorders://app/invite/${encodeURIComponent(invite)}`}
    />
  );
}
