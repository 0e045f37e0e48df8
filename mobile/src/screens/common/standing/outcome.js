import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useOpen } from '@/hooks/useOpen';
import { askAboutClash } from './questions';

const WARNING_MS = 8000;

/** Says that it is `done`, unless the server has `warnings` on what did not follow. */
export const showOutcome = (done, warnings = []) =>
  showToast(
    warnings.length > 0 ? { kind: 'info', text: warnings.join(' '), duration: WARNING_MS } : { text: done },
  );

/** Gives `explain(error)`, which says why a standing order was not saved. */
export function useExplainRefusal() {
  const confirm = useConfirm();
  const open = useOpen();
  return async function explain(error) {
    if (error.code !== 'standing_order_exists') showToast({ kind: 'error', text: error.message });
    else if (await confirm(askAboutClash(error)))
      open('StandingOrder', { standingOrderId: error.standingOrderId });
  };
}
