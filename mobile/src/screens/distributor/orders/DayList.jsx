import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '@/components/layout/List';
import { OrderTile } from '@/screens/common/orders/OrderTile';
import { isOpenOrder } from '@rules/order-status';
import { OrderSheet } from './OrderSheet';
import { StopTile } from './StopTile';

// A screenful in one go, in place of two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 7 };
// As on phones. A browser's default is double, and every row drawn is measured at each step of a scroll.
const DRAW_DISTANCE = 250;

export function DayList({ list, header, empty }) {
  const { all, rows, view, isRound, placeOf, marksOf, selection, refresh } = list;
  const scroller = useRef(null);
  const [openedId, setOpenedId] = useState(null);
  const openedOrder = openedId && all.find(({ id }) => id === openedId);

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  function renderItem({ item: order }) {
    const selectable = isOpenOrder(order);
    const ticking = selection.active && selectable;
    const tile = {
      order,
      marks: marksOf(order),
      checked: ticking ? selection.has(order) : undefined,
      onPress: () => (ticking ? selection.toggle(order) : setOpenedId(order.id)),
      onLongPress: selectable && !ticking ? () => selection.start([order]) : undefined,
      style: styles.card,
    };
    return isRound ? (
      <StopTile {...tile} number={placeOf(order)?.stop} />
    ) : (
      <OrderTile {...tile} role="distributor" />
    );
  }

  return (
    <>
      <List
        ref={scroller}
        data={rows}
        renderItem={renderItem}
        header={header}
        empty={empty}
        onRefresh={refresh}
        joined
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
      />
      {openedOrder ? <OrderSheet order={openedOrder} onClose={() => setOpenedId(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 6 } });
