import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { markSeen, selectSeenVersion } from '@/store/seen';
import { isOpenOrder } from '@rules/order-status';
import { Callout } from './Callout';
import { ChangeLines, LargeLines } from './ChangeLines';
import { netChange } from './netChange';
import { useLargeLines } from './useLargeLines';

// More than this may run past the edge of a small screen, so opening the order has not shown it in full.
const LINES_AT_A_GLANCE = 5;

/**
 * Heads an order for the distributor: how it has changed since this phone last showed it, and what is far above
 * usual. A change that is there as it opens counts as seen. One that arrives later does not, as a tap may be on its way.
 */
export function OrderAlerts({ order }) {
  const dispatch = useDispatch();
  const seenVersion = useSelector((state) => selectSeenVersion(state, order));
  const [opened] = useState({ order, seenVersion });
  const { largeLinesOf } = useLargeLines(order.status === 'pending' ? order.deliveryDate : undefined);

  useEffect(() => {
    const lines = netChange(opened.order, opened.seenVersion)?.lines ?? [];
    if (isOpenOrder(opened.order) && lines.length <= LINES_AT_A_GLANCE) dispatch(markSeen([opened.order]));
  }, [dispatch, opened]);

  const since =
    seenVersion > opened.order.version ? seenVersion : (opened.seenVersion ?? opened.order.version);
  const change = isOpenOrder(order) && netChange(order, since);
  const large = largeLinesOf(order);
  return (
    <>
      {change ? (
        <Callout title="Changed since you last saw it">
          <ChangeLines change={change} />
        </Callout>
      ) : null}
      {large.length > 0 ? (
        <Callout title="Much more than usual">
          <LargeLines lines={large} />
        </Callout>
      ) : null}
    </>
  );
}
