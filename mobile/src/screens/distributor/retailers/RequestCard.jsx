import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { CallButton } from '@/components/display/CallButton';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { size, space } from '@/constants/theme';
import { statusOf } from '@/screens/common/connections/relations';
import { areaAndContact, undoUntilLabel, waitingLabel } from '@/screens/common/connections/words';
import { useConnectionState } from '@/store/api/connections';
import { mayMoveConnection } from '@rules/connection-status';

const isUndoable = (request, now) =>
  request.status === 'rejected' && mayMoveConnection('distributor', request, 'accepted', now);

function progressOf(request, now) {
  if (request.status === 'pending') return waitingLabel(request, now);
  if (request.status === 'accepted') return 'Can order from you now';
  return isUndoable(request, now)
    ? `Can be undone until ${undoUntilLabel(request, now)}`
    : 'Cannot order from you';
}

function knownAs({ joined, listedMatch }) {
  if (joined) return `Joined with ${joined.businessName}`;
  return listedMatch.by === 'name'
    ? `Same name as ${listedMatch.businessName}, in your list`
    : `Same phone as ${listedMatch.businessName}, in your list`;
}

/** An answered request as it stands now: its shop may have left, or another phone may have changed the answer. */
function useAsItStands(request) {
  const { data: current } = useConnectionState(request.id, {
    skip: !request.isAnswered || Boolean(request.sending),
  });
  if (!current || current.decidedAt < request.decidedAt) return request;
  const isEnded = current.status === 'disconnected';
  return { ...request, ...current, retailerPhone: isEnded ? null : request.retailerPhone };
}

/** Whether the shop is in the book already. Each form is as high as the others, so that no card moves. */
function InTheBook({ request, onFindListed }) {
  const { retailerName, listedMatch, joined, sending } = request;
  if (!joined && !listedMatch && !onFindListed) return null;
  return joined || listedMatch ? (
    <Row style={styles.inBook}>
      <Icon name="link-outline" size={18} color="accent" />
      <Text variant="label" style={styles.match}>
        {knownAs(request)}
      </Text>
    </Row>
  ) : (
    <Button
      variant="link"
      icon="link-outline"
      title="Already in your list?"
      label={`Already in your list? ${retailerName}`}
      disabled={Boolean(sending) || request.status === 'disconnected'}
      style={[styles.inBook, styles.find]}
      onPress={() => onFindListed(request)}
    />
  );
}

/**
 * A shop's request. `request.sending` is the answer on its way to the server, if any, and `request.joined` the
 * listed shop that it was accepted as. `onFindListed` is given when there are listed shops to choose from.
 */
export function RequestCard({ request: row, now, onAnswer, onFindListed }) {
  const request = useAsItStands(row);
  const { retailerName: name, retailerArea, retailerPhone, status, sending } = request;
  const answering = (title, answer) => ({
    title,
    label: `${title} ${name}`,
    compact: true,
    busy: sending === answer,
    disabled: Boolean(sending) && sending !== answer,
    onPress: () => onAnswer(request, answer),
  });

  return (
    <Card>
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={areaAndContact(retailerArea, retailerPhone)}
        right={<CallButton name={name} phone={retailerPhone} />}
        style={styles.heading}
      >
        <Text variant="meta" color={status === 'pending' ? 'pending' : 'secondary'}>
          {progressOf(request, now)}
        </Text>
      </ListRow>
      <InTheBook request={request} onFindListed={onFindListed} />
      {status === 'pending' ? (
        <ButtonRow>
          <Button variant="neutral" {...answering('Reject', 'rejected')} />
          <Button icon="checkmark" {...answering('Accept', 'accepted')} />
        </ButtonRow>
      ) : (
        <Row between wrap style={styles.outcome}>
          <StatusChip status={statusOf({ connection: request })} />
          {isUndoable(request, now) && (
            <Button variant="link" {...answering('Undo and accept', 'accepted')} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 0 },
  outcome: { minHeight: size.touch },
  inBook: { minHeight: size.touch, marginVertical: -space.sm },
  match: { flex: 1 },
  find: { alignSelf: 'flex-start' },
});
