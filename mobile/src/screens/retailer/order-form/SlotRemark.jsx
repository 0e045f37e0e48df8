import { linesLabel } from '@rules/order-lines';
import { awaitsRepetition } from '@rules/usual-offer';
import { Banner } from '@/components/Banner';

const ITEMS_NAMED = 2;

/** Says early what else is in the chosen slot: an order's `heldLines`, or a standing order. */
export function SlotRemark({ supply, date, slot, heldLines }) {
  if (heldLines) {
    const summary = linesLabel(heldLines, ITEMS_NAMED);
    return <Banner kind="info" text={`Already ordered for then: ${summary}`} />;
  }
  if (!supply.complete || !awaitsRepetition(supply, date, slot)) return null;
  return <Banner kind="info" text="This takes the place of your standing order, for that day only." />;
}
