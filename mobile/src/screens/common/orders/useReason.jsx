import { useLayers } from '@/components/overlays/Layers';
import { countOf } from '@rules/text';
import { MOVES } from './orderWords';
import { ReasonSheet } from './ReasonSheet';

const LAYER = 'reason';

/**
 * Gives `withReason({ status, count, message, send })`, which asks the distributor why, and calls `send(reason)`.
 * Resolves to that call's `{ data }` or `{ error }`, or to null when the sheet is closed.
 */
export function useReason() {
  const { show, hide } = useLayers();
  return ({ status, count = 1, ...question }) =>
    new Promise((resolve) => {
      const { verb, reasons } = MOVES[status];
      const submitLabel = `${verb} ${count === 1 ? 'order' : countOf(count, 'order')}`;
      function end(outcome) {
        hide(LAYER);
        resolve(outcome);
      }
      show(
        LAYER,
        <ReasonSheet
          title={`${submitLabel}?`}
          verb={`${verb} ${count === 1 ? 'order' : 'all'}`}
          reasons={reasons}
          submitLabel={submitLabel}
          keepLabel={count === 1 ? 'Keep order' : 'Keep the orders'}
          optional={status === 'cancelled'}
          onEnd={end}
          {...question}
        />,
      );
    });
}
