import { lightFormat } from 'date-fns/lightFormat';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { showToast } from '@/components/feedback/toast';
import { FilterChip } from '@/components/forms/FilterChip';
import { Card } from '@/components/layout/Card';
import { ChipRow } from '@/components/layout/ChipRow';
import { List } from '@/components/layout/List';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpen } from '@/hooks/useOpen';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useUser';
import { QuantityTable } from '@/screens/common/quantities/QuantityTable';
import { shareText } from '@/screens/common/sharing';
import { money } from '@/services/deviceFormat';
import { printPage } from '@/services/print';
import { useDayOrders } from '@/store/api/orders';
import { together } from '@/store/partners';
import { formatPhone } from '@rules/contact';
import { dateLabel, fromLocalTime } from '@rules/dates';
import { isCountedOrder, isOpenOrder } from '@rules/order-status';
import { slotLabel } from '@rules/slots';
import { countOf } from '@rules/text';
import { UnsentBanner } from '../order-for-shop/UnsentBanner';
import { inStopOrder, readFilters, withStatus } from '../orders/filters';
import { loadOf } from '../orders/load';
import { StopTile } from '../orders/StopTile';
import { useCrates } from '../orders/useCrates';
import { NO_ROUND, roundLabel } from '../rounds/roundBook';
import { useRounds } from '../rounds/useRounds';
import { sheetOf, sheetText, worthOfAll } from './sheet';
import { sheetPage } from './sheetPage';

const LOAD_COLUMNS = [{ key: 'quantity', title: 'To load', width: 56, strong: true }];

function madeSentence(now, offline) {
  const moment = `${dateLabel(fromLocalTime(now))}, ${lightFormat(now, 'HH:mm')}`;
  return offline ? `Made ${moment} without a connection, so it may be out of date` : `As of ${moment}`;
}

const straySentence = (count) =>
  count === 1 ? '1 order is from a shop on no round.' : `${count} orders are from shops on no round.`;

/** Every order of one round for a slot, whatever else narrowed Orders, since a driver's sheet must be whole. */
export function RoundSheetScreen({ navigation, route: { params } }) {
  const open = useOpen();
  const { businessName } = useUser();
  const now = useServerNow();
  const offline = useIsOffline();
  const withCrates = useCrates();
  const { date, slot, round: asked } = readFilters(params);
  const rounds = useRounds(asked);
  const day = useDayOrders(date, { skip: !date });
  const { book } = rounds;
  const query = together([day, rounds.query], day.data);

  const round = rounds.round ?? book.names[0];
  const inSlot = (query.data ?? []).filter((order) => order.slot === slot && isCountedOrder(order));
  const orders = [...book.on(round, inSlot)].sort(inStopOrder(book, round));
  const strays = book.names.length > 0 ? book.on(NO_ROUND, inSlot).length : 0;
  const pending = withStatus(orders, 'pending').length;
  const load = loadOf(orders.filter(isOpenOrder)).map(withCrates);
  const title = round ? roundLabel(round) : 'All shops';
  const numberOf = (order) => book.placeOf(order)?.stop;
  const show = (name) => navigation.setParams({ round: name });

  function sheet() {
    const about = [`${businessName} · ${slotLabel(date, slot)}`, madeSentence(now, offline)];
    return sheetOf({ title, about, orders, numberOf, load });
  }

  const print = () =>
    printPage(sheetPage(sheet())).catch(() =>
      showToast({ kind: 'error', text: 'Could not print here. You can share the sheet instead.' }),
    );

  const toolbar = book.names.length > 0 && (
    <ChipRow>
      {[...book.names, ...(strays > 0 || round === NO_ROUND ? [NO_ROUND] : [])].map((name) => (
        <FilterChip
          key={name}
          title={roundLabel(name)}
          selected={name === round}
          onPress={() => show(name)}
        />
      ))}
    </ChipRow>
  );

  const header = (
    <>
      <UnsentBanner />
      {strays > 0 && round !== NO_ROUND ? (
        <Banner text={straySentence(strays)} action={{ label: 'See them', onPress: () => show(NO_ROUND) }} />
      ) : null}
      {orders.length > 0 ? (
        <Card>
          <Row between wrap>
            <Text variant="cardTitle">{slotLabel(date, slot)}</Text>
            <Text variant="meta">{`${countOf(orders.length, 'stop')} · ${worthOfAll(orders)}`}</Text>
          </Row>
          {pending > 0 ? <Text variant="tag" color="notice">{`Not confirmed yet: ${pending}`}</Text> : null}
          {load.length > 0 ? <QuantityTable label="Load" rows={load} columns={LOAD_COLUMNS} /> : null}
        </Card>
      ) : null}
    </>
  );

  const renderItem = ({ item: order }) => (
    <StopTile order={order} number={numberOf(order)}>
      <Row between wrap>
        <Text variant="meta">{formatPhone(order.retailerPhone) ?? 'No phone'}</Text>
        <Text variant="label">{money(order.total, order.currency)}</Text>
      </Row>
    </StopTile>
  );

  const empty = (
    <EmptyState
      icon="bus-outline"
      title="No orders on this round"
      action={{ label: 'Go to Orders', onPress: () => open('Orders', { date, slot }) }}
    />
  );

  const footer = orders.length > 0 && (
    <ButtonRow>
      <Button variant="outline" icon="print-outline" title="Print" onPress={print} />
      <Button icon="share-outline" title="Share" onPress={() => shareText(sheetText(sheet()))} />
    </ButtonRow>
  );

  return (
    <Screen title="Round sheet" back toolbar={toolbar} footer={footer}>
      <List
        key={round}
        data={orders}
        renderItem={renderItem}
        header={header}
        empty={date ? <QueryState query={query}>{empty}</QueryState> : empty}
        onRefresh={date && query.refetch}
      />
    </Screen>
  );
}
