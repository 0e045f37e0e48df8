import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { CardSlice } from '@/components/layout/CardSlice';
import { Divider } from '@/components/layout/Divider';
import { List } from '@/components/layout/List';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { TotalBar } from '@/components/layout/TotalBar';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpen } from '@/hooks/useOpen';
import { NO_SIGNAL, deliveryLabel, untoldSentence } from '@/screens/common/orders/orderWords';
import { useToday } from '@/screens/common/orders/useToday';
import { useDayOrders } from '@/store/api/orders';
import { together } from '@/store/partners';
import { LIMITS } from '@rules/limits';
import { amountLabel } from '@rules/order-lines';
import { isOpenOrder } from '@rules/order-status';
import { sumOf } from '@rules/sums';
import { countOf } from '@rules/text';
import { narrowed, onlyTicked, readFilters, withStatus } from '../orders/filters';
import { Narrowing } from '../orders/Narrowing';
import { NO_FILTERS } from '../orders/useDayView';
import { useRounds } from '../rounds/useRounds';
import { emptiedWarning, withNoApp } from './adjustWords';
import { claimsOn } from './shares';
import { StepperRow } from './StepperRow';
import { useShortage } from './useShortage';

const MOST_IN_STOCK = LIMITS.quantity * LIMITS.ordersPerMove;

/** Shares out one item among the orders that Van load counted. Its params are those of Orders, with the item's. */
export function ShortageScreen({ navigation, route: { params } }) {
  const open = useOpen();
  const today = useToday();
  const { book, round, query: stops } = useRounds(params?.round);
  const filters = { ...readFilters(params), round };
  const { date, slot, status } = filters;
  const ticked = params?.ticked?.split(',');
  const orders = useDayOrders(date, { skip: !date });
  const query = round ? together([orders, stops], orders.data) : orders;
  const inSlot = (query.data ?? []).filter((order) => order.slot === slot);
  const counted = onlyTicked(withStatus(narrowed(book.on(round, inSlot), filters), status), ticked);
  const { claims: live, delivered } = claimsOn(counted, params, today);
  const isCounted = new Set(counted);
  const outside = claimsOn(
    inSlot.filter((order) => isOpenOrder(order) && !isCounted.has(order)),
    params,
    today,
  ).claims;
  const shortage = useShortage(live);
  const { claims, report } = shortage;
  const { name = 'Share out', unit } = (claims[0] ?? live[0])?.row ?? {};
  const untold = untoldSentence(claims.map(({ order }) => order));

  function countAll() {
    navigation.setParams({ ...NO_FILTERS, ticked: undefined });
    shortage.release();
  }

  const renderItem = ({ item: { id, order, row, share }, index }) => (
    <CardSlice isFirst={index === 0} isLast={index === claims.length - 1}>
      <StepperRow
        title={order.retailerName}
        detail={withNoApp(`ordered ${amountLabel(row.wanted, unit)}`, order)}
        typed={share}
        most={Math.max(row.wanted, row.quantity)}
        onChange={(typed) => shortage.setShare(id, typed)}
      />
    </CardSlice>
  );

  const header = (
    <>
      {report ? <Banner {...report} /> : null}
      <Narrowing filters={filters} ticked={ticked} outcome={outsideSentence(outside)} onClear={countAll} />
      {claims.length > 0 ? (
        <Stock
          shortage={shortage}
          title={deliveryLabel({ deliveryDate: date, slot })}
          name={name}
          unit={unit}
        />
      ) : null}
      {untold ? <Text variant="meta">{untold}</Text> : null}
      {delivered > 0 ? (
        <Banner kind="neutral" text={`Not counted here: ${countOf(delivered, 'delivered order')}.`} />
      ) : null}
    </>
  );

  const empty = (
    <EmptyState
      icon="cube-outline"
      title="No order is left to adjust"
      action={{ label: 'Go to Orders', onPress: () => open('Orders', { date, slot }) }}
    />
  );

  return (
    <Screen title={name} back footer={claims.length > 0 && <Footer shortage={shortage} unit={unit} />}>
      <List
        joined
        data={claims}
        renderItem={renderItem}
        header={header}
        empty={date ? <QueryState query={query}>{empty}</QueryState> : empty}
      />
    </Screen>
  );
}

const wantedIn = (claims) => sumOf(claims, ({ row }) => row.wanted);

function outsideSentence(claims) {
  if (claims.length === 0) return null;
  const amount = amountLabel(
    sumOf(claims, ({ row }) => row.quantity),
    claims[0].row.unit,
  );
  return claims.length === 1
    ? `1 other shop keeps its ${amount}.`
    : `${claims.length} other shops keep their ${amount}.`;
}

const Stock = ({ shortage: { claims, have, setHave }, title, name, unit }) => (
  <Card rows>
    <ListRow
      title={title}
      subtitle={`${countOf(claims.length, 'shop')} ordered ${amountLabel(wantedIn(claims), unit)}`}
    />
    <Divider />
    <StepperRow
      title="I have"
      name={`${name} in stock`}
      typed={have}
      most={MOST_IN_STOCK}
      onChange={setHave}
    />
    <View style={styles.none}>
      <Button
        variant="link"
        icon="close-circle-outline"
        title="None today"
        onPress={() => setHave({ quantity: 0 })}
      />
    </View>
  </Card>
);

function Footer({ shortage: { claims, orders, have, shared, failure, busy, send }, unit }) {
  const offline = useIsOffline();
  const short = wantedIn(claims) - shared;
  const over = shared - have.quantity;
  const mistyped = claims.find(({ share }) => share.problem);
  const problem =
    have.problem ??
    (mistyped && `${mistyped.order.retailerName}: ${mistyped.share.problem}`) ??
    (over > 0 ? `The shares come to ${amountLabel(over, unit)} more than you have.` : null);
  const warning = !problem && emptiedWarning(orders);
  return (
    <>
      {problem || failure ? <Banner kind="error" text={problem ?? failure} /> : null}
      {warning ? <Banner text={warning} /> : null}
      <TotalBar
        caption={short > 0 ? `${amountLabel(short, unit)} short` : 'Enough for every shop'}
        total={`${shared} of ${amountLabel(have.quantity, unit)}`}
        detail={offline && NO_SIGNAL}
      >
        <Button
          title={orders.length > 0 ? `Tell ${countOf(orders.length, 'shop')}` : 'Tell shops'}
          busy={busy}
          disabled={offline || Boolean(problem) || orders.length === 0}
          onPress={send}
        />
      </TotalBar>
    </>
  );
}

const styles = StyleSheet.create({ none: { alignItems: 'flex-start' } });
