import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useUser } from '@/hooks/useUser';
import { PhoneVerification } from '../account/PhoneVerification';

const BENEFITS = {
  retailer: 'A verified number becomes your contact phone, and you can sign in with it.',
  distributor:
    'Shops that search for a verified number can see that it is really yours. You can also sign in with it.',
};

export function VerifyPhoneScreen({ navigation, route }) {
  const { role, phone } = useUser();

  function finish() {
    showToast({ text: 'Number verified' });
    navigation.goBack();
  }

  return (
    <Screen scroll back title="Verify your number">
      <Text color="secondary">{BENEFITS[role]}</Text>
      <Card>
        <PhoneVerification initialPhone={route.params?.phone ?? phone} onVerified={finish} />
      </Card>
    </Screen>
  );
}
