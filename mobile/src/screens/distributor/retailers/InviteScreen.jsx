import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/base/Text';
import { space } from '@/constants/theme';
import { useUser } from '@/hooks/useUser';
import { useOpen } from '@/hooks/useOpen';
import { copyText, shareText } from '@/screens/common/sharing';
import { unbrokenPhone } from '@/screens/common/connections/words';
import { inviteLink } from '@/services/invites';
import { InviteBySms } from './InviteBySms';
import { linkReach } from './linkReach';
import { QrCode } from './QrCode';

const CODE_SIZE = 208;

const REACH_WARNINGS = {
  computer: {
    title: 'This link works only on this computer',
    text: 'Shops cannot open it. Open Milk Orders at its public address and invite them from there.',
  },
  network: {
    title: 'This link works only on this Wi-Fi',
    text: 'For shops elsewhere, open Milk Orders at its public address and invite them from there.',
  },
};

export function InviteScreen({ route }) {
  const { connectionId } = route.params ?? {};
  const { uid, businessName, email, phone, phoneVerified, foundByPhone } = useUser();
  const open = useOpen();
  const link = inviteLink(uid);
  const warning = REACH_WARNINGS[linkReach(link)];
  const searchKeys = [foundByPhone && unbrokenPhone(phone), email].filter(Boolean);
  const message = `Order your milk from ${businessName} on Milk Orders: ${link}`;

  return (
    <Screen
      title="Invite shops"
      back
      scroll
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="copy-outline"
            title="Copy link"
            onPress={() => copyText(link, 'Link copied')}
          />
          <Button icon="share-social-outline" title="Share link" onPress={() => shareText(message)} />
        </ButtonRow>
      }
    >
      {warning && <Banner {...warning} />}
      {connectionId && <InviteBySms connectionId={connectionId} message={message} />}
      <Card style={styles.poster}>
        <Text variant="section" align="center">
          {businessName}
        </Text>
        <View accessible role="img" aria-label="QR code of your invite link" style={styles.code}>
          <QrCode text={link} size={CODE_SIZE} />
        </View>
        <Text align="center">Scan with a phone’s camera to send a request</Text>
        <Text variant="meta" align="center" selectable style={styles.link}>
          {link}
        </Text>
      </Card>
      {searchKeys.length > 0 && (
        <Text color="secondary" align="center">
          Shops can also search for {searchKeys.join(' or ')}
        </Text>
      )}
      {!phoneVerified && (
        <Banner
          kind="info"
          icon="shield-outline"
          text="Shops see your number as unverified."
          action={{ label: 'Verify it', onPress: () => open('VerifyPhone') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center' },
  // Scanners need a clear margin round the code.
  code: { padding: space.md },
  link: { alignSelf: 'stretch' },
});
