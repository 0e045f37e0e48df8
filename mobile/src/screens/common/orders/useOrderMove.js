import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUser } from '@/hooks/useUser';
import { useHolidays } from '@/store/api/holidays';
import { useMoveOrder, useUpcomingOrders } from '@/store/api/orders';
import { useStandingOrders } from '@/store/api/standingOrders';
import { linesLabel } from '@rules/order-lines';
import { cancelRemark } from '@rules/planning/schedule-words';
import { MOVES, NEEDS_CONNECTION, deliveryLabel, otherParty } from './orderWords';
import { useReason } from './useReason';

const ITEMS_NAMED = 3;

/**
 * Gives `{ move, moving }`. `move(order, status)` asks what must be asked, sends the version of the order
 * that it was given, says how it went and resolves to whether the order moved. `moving` is the status on its way.
 */
export function useOrderMove() {
  const { role } = useUser();
  const isShop = role === 'retailer';
  const offline = useIsOffline();
  const confirm = useConfirm();
  const withReason = useReason();
  const { data: standingOrders } = useStandingOrders(undefined, { skip: !isShop });
  const { data: orders } = useUpcomingOrders(undefined, { skip: !isShop });
  const { data: holidays } = useHolidays(undefined, { skip: !isShop });
  const [moveOrder, { isLoading, originalArgs }] = useMoveOrder();

  async function askAndSend(order, status) {
    const send = (reason) => moveOrder({ id: order.id, status, reason, version: order.version });
    if (!MOVES[status].reasons) return send();

    const contents = linesLabel(order.lines, ITEMS_NAMED);
    const about = `${otherParty(order, role).name}, ${deliveryLabel(order)}: ${contents}.`;
    const message = [about, cancelRemark(order, standingOrders, orders, holidays)]
      .filter(Boolean)
      .join('\n\n');
    if (!isShop) return withReason({ status, message, send });

    const sure = await confirm({
      title: 'Cancel this order?',
      message,
      choices: [{ label: 'Cancel order', variant: 'danger' }],
      cancelLabel: 'Keep order',
    });
    return sure && send();
  }

  async function move(order, status) {
    const outcome = offline ? { error: { message: NEEDS_CONNECTION } } : await askAndSend(order, status);
    if (outcome?.error) showToast({ kind: 'error', text: outcome.error.message });
    if (outcome?.data) showToast({ text: `Order ${MOVES[status].done}` });
    return Boolean(outcome?.data);
  }

  return { move, moving: isLoading ? originalArgs.status : null };
}
