import { linesLabel } from '@rules/order-lines';
import { slotLabel } from '@rules/slots';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useQueueActions } from '@/hooks/useQueue';
import { mayHaveArrived } from '@/store/queue/entries';
import { kindOf } from './entryStates';

const ITEMS_NAMED = 3;

const QUESTIONS = {
  order: {
    title: 'Discard this order?',
    certain: 'It will not be sent.',
    inDoubt: 'If it has already arrived, it will be cancelled.',
  },
  forShop: {
    title: 'Discard this order?',
    certain: 'It will not be sent.',
    inDoubt: 'If it has already arrived, it will be rejected.',
  },
  edit: {
    title: 'Discard this change?',
    certain: 'The order stays as it was.',
    inDoubt: 'If it has already arrived, the order will be put back as it was.',
  },
};

/** Gives `discardEntry(entry)` for an unsent order or edit: it asks first, and says if that could not be stored. */
export function useDiscard() {
  const confirm = useConfirm();
  const { discard } = useQueueActions();

  return async (entry) => {
    const { id, kind, order } = entry;
    const what = `${slotLabel(order.deliveryDate, order.slot)}: ${linesLabel(order.lines, ITEMS_NAMED)}`;
    const { title, certain, inDoubt } = QUESTIONS[kindOf(entry)];
    const sure = await confirm({
      title,
      message: `${what}. ${mayHaveArrived(entry) ? inDoubt : certain}`,
      choices: [{ label: 'Discard', variant: 'danger' }],
      cancelLabel: 'Keep it',
    });
    if (!sure) return;
    const { state, error } = await discard(id, kind);
    if (state === 'failed') showToast({ kind: 'error', text: error.message });
  };
}
