import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useOpen } from '@/hooks/useOpen';
import { useJoinShop } from '@/store/api/shops';

/** The answer to `ask` that the two are different shops. */
export const ANOTHER_SHOP = 'another';

/** A listed Connection as `useJoining` takes it, which is also the shape of a `listedMatch`. */
export const asListed = ({ id, retailerName }) => ({ id, businessName: retailerName });

/**
 * Joins a listed shop to the Connection of an account. `ask` resolves to true, ANOTHER_SHOP or null.
 * `join` resolves to the Connection, or to undefined after saying why not.
 */
export function useJoining() {
  const confirm = useConfirm();
  const open = useOpen();
  const [joinShop] = useJoinShop();

  const ask = (account, listed, { offersAnother } = {}) =>
    confirm({
      title: `Is ${account.retailerName} the shop in your list?`,
      message: `All the orders and standing orders of ${listed.businessName} pass to this account, which then sees them and keeps its own standing orders. This cannot be undone.`,
      choices: [
        { label: 'Yes, join them' },
        ...(offersAnother ? [{ label: 'No, accept as a new shop', value: ANOTHER_SHOP }] : []),
      ],
    });

  async function showClash({ message, orderId, listedOrderId }, listed) {
    const choices = orderId
      ? [
          { label: 'Open the listed shop’s order', value: ['OrderDetail', { orderId: listedOrderId }] },
          { label: 'Open the account’s order', value: ['OrderDetail', { orderId }] },
        ]
      : [{ label: `Open ${listed.businessName}`, value: ['Retailer', { connectionId: listed.id }] }];
    const screen = await confirm({ title: 'They cannot be joined yet', message, choices });
    if (screen) open(...screen);
  }

  async function join(account, listed) {
    const { data, error } = await joinShop({ id: account.id, joins: listed.id });
    if (error?.code === 'join_conflict') showClash(error, listed);
    else if (error) showToast({ kind: 'error', text: error.message });
    else showToast({ text: `${data.retailerName} now has its orders in the app` });
    return data;
  }

  return { ask, join };
}
