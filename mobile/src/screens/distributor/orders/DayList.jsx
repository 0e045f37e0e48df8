import { useEffect, useRef, useState } from 'react';
import { List } from '@/components/List';
import { OrderCard } from '@/screens/common/orders/OrderCard';
import { isOpenOrder } from '@rules/order-status';
import { OrderSheet } from './OrderSheet';

export function DayList({ list, empty }) {
  const { all, rows, view, newsOf, selection, refresh } = list;
  const scroller = useRef(null);
  const [opened, setOpened] = useState(null);
  const openedOrder = opened && all.find(({ id }) => id === opened.id);

  useEffect(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  function renderItem({ item: order }) {
    const selectable = isOpenOrder(order);
    const ticking = selection.active && selectable;
    return (
      <OrderCard
        order={order}
        role="distributor"
        tag={newsOf(order)}
        checked={ticking ? selection.has(order) : undefined}
        onPress={() => (ticking ? selection.toggle(order) : setOpened(order))}
        onLongPress={selectable && !ticking ? () => selection.start([order]) : undefined}
      />
    );
  }

  return (
    <>
      <List ref={scroller} data={rows} renderItem={renderItem} empty={empty} onRefresh={refresh} />
      {openedOrder ? (
        <OrderSheet order={openedOrder} openedAt={opened.version} onClose={() => setOpened(null)} />
      ) : null}
    </>
  );
}
