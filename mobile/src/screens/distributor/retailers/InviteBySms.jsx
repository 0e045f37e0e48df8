import { Linking } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { showToast } from '@/components/feedback/toast';
import { PartyCard } from '@/screens/common/connections/PartyCard';
import { useConnection } from '@/store/api/connections';

/** The listed shop that is being invited, with a way to text it the `message`. */
export function InviteBySms({ connectionId, message }) {
  const { data: shop } = useConnection(connectionId);
  if (!shop) return null;
  const { retailerName, retailerArea, retailerPhone } = shop;
  // iOS reads the body after "&", and Android after "?".
  const text = () =>
    Linking.openURL(`sms:${retailerPhone}?&body=${encodeURIComponent(message)}`).catch(() =>
      showToast({ kind: 'error', text: 'This device cannot send an SMS. Share the link instead.' }),
    );
  return (
    <PartyCard name={retailerName} area={retailerArea} phone={retailerPhone}>
      {retailerPhone && (
        <Button variant="outline" icon="chatbubble-outline" title="Send by SMS" onPress={text} />
      )}
    </PartyCard>
  );
}
