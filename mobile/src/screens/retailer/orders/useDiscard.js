import { linesLabel } from '@rules/order-lines';
import { slotLabel } from '@rules/slots';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useQueueActions } from '@/hooks/useQueue';

const ITEMS_NAMED = 3;

/** Gives `discardEntry(entry)` for an unsent order or edit: it asks first, and says if it came too late. */
export function useDiscard() {
  const confirm = useConfirm();
  const { discard } = useQueueActions();

  return async ({ id, kind, order }) => {
    const what = `${slotLabel(order.deliveryDate, order.slot)}: ${linesLabel(order.lines, ITEMS_NAMED)}`;
    const isEdit = kind === 'edit';
    const sure = await confirm({
      title: isEdit ? 'Discard this change?' : 'Discard this order?',
      message: `${what}. ${isEdit ? 'The order stays as it was.' : 'It will not be sent.'}`,
      choices: [{ label: 'Discard', variant: 'danger' }],
      cancelLabel: 'Keep it',
    });
    if (!sure) return;
    const { state, error } = await discard(id);
    if (state === 'failed') showToast({ kind: 'error', text: error.message });
    if (state === 'overtaken') {
      showToast({ kind: 'error', text: 'It has just been sent. Open the order to change or cancel it.' });
    }
  };
}
