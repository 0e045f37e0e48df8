import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { TotalBar } from '@/components/layout/TotalBar';
import { space } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { MOVES, NO_SIGNAL } from '@/screens/common/orders/orderWords';
import { OPEN_STATUSES, orderMovesFor } from '@rules/order-status';
import { worthOf } from './bulkWords';
import { withStatus } from './filters';

const SHORT_VERBS = { confirmed: 'Confirm', delivered: 'Deliver' };

function useMoveButton({ moving, run }) {
  const offline = useIsOffline();
  const propsFor = (status, selection) => ({
    busy: moving === status,
    disabled: offline || Boolean(moving && moving !== status),
    onPress: () => run(status, selection),
  });
  return { offline, propsFor };
}

/** The next step for all that the filters show. `isDue` says that the day of delivery has come. */
export function BulkBar({ orders, marksOf, isDue, bulk }) {
  const { offline, propsFor } = useMoveButton(bulk);
  const pending = withStatus(orders, 'pending');
  const confirmed = withStatus(orders, 'confirmed');
  const confirmAll = <Button title={`Confirm all ${pending.length}`} {...propsFor('confirmed')} />;
  const deliverAll = (variant) => (
    <Button variant={variant} title={`Deliver all ${confirmed.length}`} {...propsFor('delivered')} />
  );

  if (isDue && pending.length > 0 && confirmed.length > 0) {
    return (
      <>
        <ButtonRow>
          {deliverAll('outline')}
          {confirmAll}
        </ButtonRow>
        {offline ? <NoSignal /> : null}
      </>
    );
  }

  const next = pending.length > 0 ? pending : confirmed;
  const changed = next.filter((order) => marksOf(order).change).length;
  const detail = offline ? NO_SIGNAL : worthOf(next);
  // One line or the other, so that the bar keeps its height.
  const words = changed > 0 && !offline ? { caption: `${changed} changed` } : { detail };
  return (
    <TotalBar title={`${next.length} ${next[0].status}`} {...words}>
      {next === pending ? confirmAll : deliverAll(isDue ? 'primary' : 'outline')}
    </TotalBar>
  );
}

/** Every move that some of the ticked orders can make. */
export function SelectionBar({ selection, bulk }) {
  const { offline, propsFor } = useMoveButton(bulk);
  const { orders, isWhole } = selection;

  return (
    <>
      <Row between wrap>
        <Text variant="cardTitle" aria-live="polite">
          {orders.length > 0 ? `${orders.length} selected` : 'Tap orders to select them'}
        </Text>
        <Button
          variant="link"
          title={isWhole ? 'Select none' : 'Select all'}
          onPress={isWhole ? () => selection.start([]) : selection.tickAll}
        />
      </Row>
      {OPEN_STATUSES.map((from) => {
        const count = withStatus(orders, from).length;
        const [onward, ending] = orderMovesFor('distributor', from);
        return count > 0 ? (
          <Row key={from} gap={space.md}>
            <Button
              compact
              style={styles.half}
              variant="neutral"
              title={`${MOVES[ending].verb} ${count}`}
              {...propsFor(ending, selection)}
            />
            <Button
              compact
              style={styles.half}
              title={`${SHORT_VERBS[onward]} ${count}`}
              {...propsFor(onward, selection)}
            />
          </Row>
        ) : null;
      })}
      {offline ? <NoSignal /> : null}
    </>
  );
}

const NoSignal = () => (
  <Text variant="meta" align="center">
    {NO_SIGNAL}
  </Text>
);

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: 'stretch' } });
