import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { CallButton } from '@/components/display/CallButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { StatusChip } from '@/components/display/StatusChip';
import { Text } from '@/components/base/Text';
import { size } from '@/constants/theme';
import { areaAndContact, undoUntilLabel, waitingLabel } from '@/screens/common/connections/words';

function progressOf(request, now) {
  if (request.status === 'pending') return waitingLabel(request, now);
  return request.status === 'accepted'
    ? 'Can order from you now'
    : `Can be undone until ${undoUntilLabel(request, now)}`;
}

/** A shop's request. `request.sending` is the answer on its way to the server, if any. */
export function RequestCard({ request, now, onAnswer }) {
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
      {status === 'pending' ? (
        <ButtonRow>
          <Button variant="neutral" {...answering('Reject', 'rejected')} />
          <Button icon="checkmark" {...answering('Accept', 'accepted')} />
        </ButtonRow>
      ) : (
        <Row between wrap style={styles.outcome}>
          <StatusChip status={status} />
          {status === 'rejected' && <Button variant="link" {...answering('Undo and accept', 'accepted')} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 0 }, outcome: { minHeight: size.touch } });
