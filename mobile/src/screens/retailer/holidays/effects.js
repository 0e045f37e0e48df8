import { holidayEffects, holidayWarnings } from '@rules/planning/holidays';
import { holidayOn } from '@rules/planning/schedule';
import { deliveriesLabel } from '@/screens/common/standing/words';

/**
 * What setting a holiday, changing the `previous` one or taking it back (null) does with one distributor, in
 * sentences: `{ changes, warnings }`.
 */
export function effectsInWords(holiday, partner, previous) {
  const effects = holidayEffects(holiday, partner, previous);
  const { cancelled, stopped, restored } = effects;
  const waiting = partner.waiting.filter(
    (order) => !order.id && holiday && holidayOn([holiday], order.deliveryDate),
  );
  return {
    changes: [
      cancelled.length > 0 && `Will be cancelled: ${deliveriesLabel(cancelled)}.`,
      stopped.length > 0 && `Will not be ordered: ${deliveriesLabel(stopped)}.`,
      restored.length > 0 && `Will come again: ${deliveriesLabel(restored)}.`,
    ].filter(Boolean),
    warnings: [
      ...holidayWarnings(effects, partner.name),
      ...(waiting.length > 0
        ? [`Waiting to sync, and will still be ordered: ${deliveriesLabel(waiting)}.`]
        : []),
    ],
  };
}
