import { useOrderMove } from './useOrderMove';

/** Gives `cancel(order)` for either role: it asks first, and resolves to whether the order was cancelled. */
export function useCancelOrder() {
  const { move } = useOrderMove();
  return (order) => move(order, 'cancelled');
}
