import { StyleSheet } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';

const WORDS = {
  phone: {
    verified: 'Number verified by SMS',
    unverified: 'Unverified number. Call to make sure.',
  },
  // An invite does not show the number.
  invite: {
    verified: 'Their number is verified by SMS',
    unverified: 'Not verified. Ask to make sure.',
  },
  email: {
    verified: 'Email verified',
    unverified: 'Unverified email. Ask to make sure.',
  },
};

/** How far a match can be trusted: anyone can type a number, but only its owner can verify it. */
export function VerifiedLabel({ match: { key, verified } }) {
  const words = key ? WORDS[key.includes('@') ? 'email' : 'phone'] : WORDS.invite;
  const color = verified ? 'success' : 'pending';
  return (
    <Row gap={6}>
      <Icon name={verified ? 'shield-checkmark' : 'alert-circle-outline'} size={16} color={color} />
      <Text variant="meta" color={color} style={styles.words}>
        {verified ? words.verified : words.unverified}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
