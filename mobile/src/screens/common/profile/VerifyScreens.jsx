import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/feedback/toast';
import { useUser } from '@/hooks/useUser';
import { ContactVerification } from '../account/ContactVerification';

const PHONE_BENEFITS = {
  retailer: 'A verified number becomes your contact phone, and you can sign in with it.',
  distributor:
    'Shops that search for a verified number can see that it is really yours. You can also sign in with it.',
};

const EMAIL_BENEFIT = 'A code sent to your email lets you back in if you lose your password or your phone.';
const MISTYPED_EMAIL = 'Check the spelling: whoever gets mail at this address can take over the account.';

function VerifyScreen({ navigation, title, reasons, doneText, ...contact }) {
  function finish() {
    showToast({ text: doneText });
    navigation.goBack();
  }

  return (
    <Screen scroll back title={title}>
      {reasons.map((reason) => (
        <Text key={reason} color="secondary">
          {reason}
        </Text>
      ))}
      <Card>
        <ContactVerification {...contact} onVerified={finish} />
      </Card>
    </Screen>
  );
}

export function VerifyPhoneScreen({ navigation, route }) {
  const { role, phone } = useUser();
  return (
    <VerifyScreen
      navigation={navigation}
      title="Verify your number"
      reasons={[PHONE_BENEFITS[role]]}
      doneText="Number verified"
      kind="phone"
      initial={route.params?.phone ?? phone}
    />
  );
}

/** Also corrects an email, or adds the first. */
export function VerifyEmailScreen({ navigation }) {
  const { email, emailVerified } = useUser();
  return (
    <VerifyScreen
      navigation={navigation}
      title="Your email"
      reasons={email && !emailVerified ? [EMAIL_BENEFIT, MISTYPED_EMAIL] : [EMAIL_BENEFIT]}
      doneText="Email verified"
      kind="email"
      initial={email}
    />
  );
}
