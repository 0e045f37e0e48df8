import { amountLabel } from '@rules/order-lines';
import { Banner } from '@/components/feedback/Banner';

/** Lines that the distributor has cut, and that get less than is typed. */
export function CappedLines({ lines }) {
  return lines.map(({ itemId, name, unit, quantity }) => (
    <Banner key={itemId} text={`Only ${amountLabel(quantity, unit)} of ${name} can be supplied.`} />
  ));
}
