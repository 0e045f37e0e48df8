import { Banner } from '@/components/feedback/Banner';
import { useAlertObstacle } from '@/hooks/useAlertObstacle';
import { useSaved } from '@/hooks/useSaved';
import { useUser } from '@/hooks/useUser';
import { askToAlert } from '@/services/alertPermission';

const WHY = {
  retailer: 'Hear when an order is confirmed, changed or cancelled, even with the app closed.',
  distributor: 'Hear of new orders and cancellations, even with the app closed.',
};

/** A browser asks for permission only after a tap. This offers one, until it has been answered or dismissed. */
export function PushOffer() {
  const [isDismissed, setDismissed] = useSaved('pushOfferDismissed');
  const { role, notificationsOn } = useUser() ?? {};
  const obstacle = useAlertObstacle();
  if (isDismissed || !notificationsOn || obstacle !== 'unasked') return null;

  return (
    <Banner
      kind="info"
      icon="notifications-outline"
      text={WHY[role]}
      action={{ label: 'Allow notifications', onPress: askToAlert }}
      onDismiss={() => setDismissed(true)}
    />
  );
}
