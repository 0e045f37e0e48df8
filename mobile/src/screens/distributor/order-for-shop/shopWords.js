import { linesLabel } from '@rules/order-lines';
import { repriced } from '@rules/usual-lines';
import { usualLinesOf } from '@/screens/common/order-form/forShop';
import { money } from '@/services/deviceFormat';

// A row has room for two parts: two items, or one and how many more.
const itemsNamed = (lines) => (lines.length > 2 ? 1 : 2);

/** What the form would open on in that slot, at today's prices. */
export function usualSummary(shop, slot) {
  const { lines, total } = repriced(usualLinesOf(shop, slot), shop.itemsById);
  const parts =
    lines.length > 0
      ? [`Usually ${linesLabel(lines, itemsNamed(lines))}`, money(total, shop.currency)]
      : ['No usual order'];
  return [...(shop.listed ? ['No app'] : []), ...parts].join(' · ');
}
