import { StyleSheet } from 'react-native';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Text } from '@/components/base/Text';
import { space } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { askAgainLabel } from '@/screens/common/connections/words';
import { requestObstacle } from '@rules/connection-status';
import { statusOf } from '@/screens/common/connections/relations';
import { useRequestActions } from './useRequestActions';

/** The one thing to do about a request. `prominent` makes asking a full button. */
export function RequestActions({ relation, prominent }) {
  const { distributor, connection, entry } = relation;
  const { send, withdraw, discard, busy } = useRequestActions(relation);
  const now = useServerNow();
  const status = statusOf(relation);
  const obstacle = requestObstacle(connection, now);
  const link = (title, onPress) => (
    <Button
      variant="link"
      title={title}
      label={`${title}: ${distributor.businessName}`}
      disabled={busy}
      onPress={onPress}
      style={styles.link}
    />
  );

  if (entry?.state === 'refused') {
    const retry = obstacle ? [] : [{ label: 'Try again', onPress: send }];
    return (
      <Banner
        kind="error"
        text={entry.refusal.message}
        actions={[...retry, { label: 'Discard', onPress: discard }]}
      />
    );
  }
  if (status === 'accepted') return null;
  if (status === 'pending' || status === 'waiting') return link('Withdraw request', withdraw);
  if (obstacle) return <Text variant="label">You can ask again {askAgainLabel(connection, now)}</Text>;
  return prominent ? <Button title="Send request" busy={busy} onPress={send} /> : link('Ask again', send);
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end', marginVertical: -space.md } });
