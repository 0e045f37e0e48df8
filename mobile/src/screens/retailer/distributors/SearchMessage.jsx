import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAccent } from '@/components/base/Accent';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/base/Text';
import { useIsServerDown } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { unbrokenPhone } from '@/screens/common/connections/words';
import { shareText } from '@/screens/common/sharing';
import { serverAddress } from '@/services/serverAddress';
import { formatPhone } from '@rules/contact';

const MOST_CHOICES = 4;

function Searching() {
  const accent = useAccent();
  return (
    <Card rows role="status">
      <ListRow left={<ActivityIndicator aria-hidden color={accent.color} />} subtitle="Searching…" />
    </Card>
  );
}

function NoMatch({ wanted: { key, kind } }) {
  const shopName = useUser()?.businessName;
  const isPhone = kind === 'phone';
  const invitation =
    `${shopName} would like to order from you on Milk Orders. ` +
    `Sign up as a distributor with ${key}: ${serverAddress()}/app/`;

  return (
    <Card role="status">
      <ListRow
        icon="search"
        tone="neutral"
        title="No distributor found"
        subtitle={isPhone ? formatPhone(key) : key}
        style={styles.heading}
      />
      <Text color="secondary">
        {isPhone
          ? 'Check the number, or try their email.'
          : 'Check the spelling, or try their mobile number.'}{' '}
        If they are not on Milk Orders yet, invite them.
      </Text>
      <Button
        variant="outline"
        icon="share-social-outline"
        title="Invite them"
        onPress={() => shareText(invitation)}
      />
    </Card>
  );
}

function Failure({ wanted, error, onRetry }) {
  const retry = { label: 'Try again', onPress: onRetry };
  if (error.status === 429) {
    return <Banner title="Too many searches" text="Wait a minute, then try again." action={retry} />;
  }
  if (error.temporary)
    return <Banner kind="error" title="Could not search" text={error.message} action={retry} />;
  if (wanted.uid) {
    const advice = 'Ask your distributor for a new link, or search for their number.';
    return <Banner title="This invite link does not work" text={advice} />;
  }
  return error.status === 404 ? <NoMatch wanted={wanted} /> : <Banner kind="error" text={error.message} />;
}

function Problem({ wanted: { problem, incomplete, choices = [] }, onChoose }) {
  const actions = choices.slice(0, MOST_CHOICES).map((key) => ({
    label: `Search for ${key.startsWith('+') ? unbrokenPhone(key) : key}`,
    onPress: () => onChoose(key),
  }));
  return (
    <Banner kind={incomplete || actions.length > 0 ? 'info' : 'error'} text={problem} actions={actions} />
  );
}

/** Why a search shows no distributor. */
export function SearchMessage({ search: { state, wanted, error, searchNow, setText } }) {
  const isServerDown = useIsServerDown();
  switch (state) {
    case 'problem':
      return <Problem wanted={wanted} onChoose={setText} />;
    case 'searching':
      return <Searching />;
    case 'offline':
      return (
        <Banner
          kind="neutral"
          icon="cloud-offline-outline"
          title={isServerDown ? 'The server is not answering' : 'Searching needs a signal'}
          text="We will search as soon as it is back."
        />
      );
    case 'failed':
      return <Failure wanted={wanted} error={error} onRetry={searchNow} />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({ heading: { paddingVertical: 0 } });
