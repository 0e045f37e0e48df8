import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { colors, radius, space } from '@/constants/theme';
import { openPrivacyPage } from '@/services/privacy';
import { OpenInAppOffer } from '../common/connections/OpenInAppOffer';
import { InviteBanner } from './InviteBanner';
import { SignedOutBanner } from './SignedOutBanner';
import { SignInArt } from './SignInArt';
import { SignInMethods } from './SignInMethods';

/** `parts` are the components that need phone-number data, which a browser fetches later. */
export function SignInScreen({ parts }) {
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
        <InviteBanner />
        <SignedOutBanner />
        <SignInMethods {...parts} />
        <OpenInAppOffer />
        <Button variant="link" role="link" title="Privacy" onPress={openPrivacyPage} />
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
