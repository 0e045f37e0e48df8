import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/forms/Segments';
import { Text } from '@/components/base/Text';
import { colors, radius, space } from '@/constants/theme';
import { useSaved } from '@/hooks/useSaved';
import { openSession } from '@/store/account';
import { formatPhone } from '@rules/contact';
import { OpenInAppOffer } from '../common/connections/OpenInAppOffer';
import { EmailSignIn } from './EmailSignIn';
import { GoogleSignIn } from './GoogleSignIn';
import { PhoneSignIn } from './PhoneSignIn';
import { SignedOutBanner } from './SignedOutBanner';
import { SignInArt } from './SignInArt';

const METHODS = [
  { value: 'phone', label: 'Mobile number' },
  { value: 'email', label: 'Email' },
];

export function SignInScreen() {
  const dispatch = useDispatch();
  const [method, setMethod] = useState('phone');
  const [phoneToLink, setPhoneToLink] = useState(null);
  const [, keepPhoneToLink] = useSaved('phoneToLink');

  const enter = (session) => dispatch(openSession(session));

  async function enterAndLink(session) {
    await enter(session);
    if (phoneToLink && session.user) keepPhoneToLink(phoneToLink);
  }

  function linkInstead(phone) {
    setPhoneToLink(phone);
    setMethod('email');
  }

  return (
    <Screen scroll style={styles.screen} contentStyle={styles.content}>
      <SignInArt />
      <View style={styles.card}>
        <View>
          <Text role="heading" variant="display" align="center">
            Milk Orders
          </Text>
          <Text color="secondary" align="center">
            Tomorrow’s milk, ordered in seconds
          </Text>
        </View>
        <SignedOutBanner />
        <Segments label="Sign in with" options={METHODS} value={method} onChange={setMethod} />
        {method === 'email' && phoneToLink ? (
          <Banner kind="info" text={`Sign in, then link ${formatPhone(phoneToLink)}.`} />
        ) : null}
        {method === 'phone' ? (
          <PhoneSignIn onSignedIn={enter} onLinkInstead={linkInstead} />
        ) : (
          <EmailSignIn onSignedIn={enterAndLink} />
        )}
        <Text variant="meta" align="center">
          or
        </Text>
        <GoogleSignIn onSignedIn={enterAndLink} />
        <OpenInAppOffer />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  card: {
    gap: space.md,
    padding: space.xxl,
    paddingBottom: space.sm,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
  },
});
