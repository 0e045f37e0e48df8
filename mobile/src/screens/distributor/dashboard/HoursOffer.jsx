import { Banner } from '@/components/feedback/Banner';
import { useSaved } from '@/hooks/useSaved';
import { useOpen } from '@/hooks/useOpen';
import { useOrderingHours } from '@/store/api/calendar';

/** Offers a new distributor their ordering hours, until they look or say no. */
export function HoursOffer() {
  const open = useOpen();
  const [answered, setAnswered] = useSaved('hoursOffered');
  const { data: hours } = useOrderingHours(undefined, { skip: answered });
  if (hours?.configured !== false) return null;

  function accept() {
    setAnswered(true);
    open('OrderingHours');
  }

  return (
    <Banner
      kind="info"
      icon="alarm-outline"
      title="When do you stop taking orders?"
      text={`Morning orders close at ${hours.morning.time}, and evening orders at midnight. You can change this later in Profile.`}
      action={{ label: 'Set ordering hours', onPress: accept }}
      onDismiss={() => setAnswered(true)}
    />
  );
}
