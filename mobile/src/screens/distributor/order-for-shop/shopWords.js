import { linesLabel } from '@rules/order-lines';
import { repriced } from '@rules/usual-lines';
import { usualLinesOf } from '@/screens/common/order-form/forShop';
import { money } from '@/services/deviceFormat';

const ITEMS_NAMED = 2;

/** What the form would open on in that slot, at today's prices. */
export function usualSummary(shop, slot) {
  const { lines, total } = repriced(usualLinesOf(shop, slot), shop.itemsById);
  const parts =
    lines.length > 0
      ? [`Usually ${linesLabel(lines, ITEMS_NAMED)}`, money(total, shop.currency)]
      : ['No usual order'];
  return [...(shop.listed ? ['No app'] : []), ...parts].join(' · ');
}
