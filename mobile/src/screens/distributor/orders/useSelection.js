import { useState } from 'react';
import { isOpenOrder } from '@rules/order-status';

/** Ticked orders among `shown`, each kept as it was when ticked, so that a later edit is never acted on unseen. */
export function useSelection(shown, scope) {
  const [state, setState] = useState(null);
  const ticked = state?.scope === scope ? state.ticked : null;
  const open = shown.filter(isOpenOrder);
  const tick = (orders, selectedAll = false) =>
    setState({ scope, selectedAll, ticked: new Map(orders.map((order) => [order.id, order])) });
  const has = ({ id, status }) => ticked?.get(id)?.status === status;
  const orders = ticked ? open.filter(has).map(({ id }) => ticked.get(id)) : [];

  return {
    active: ticked !== null,
    orders,
    isWhole: orders.length === open.length,
    selectedAll: ticked !== null && state.selectedAll,
    has,
    start: tick,
    stop: () => setState(null),
    tickAll: () => tick(open, true),
    toggle(order) {
      const others = [...ticked.values()].filter(({ id }) => id !== order.id);
      tick(has(order) ? others : [...others, order], state?.selectedAll);
    },
  };
}
