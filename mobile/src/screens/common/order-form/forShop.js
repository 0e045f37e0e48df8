// Where the form differs when a distributor fills it in for a Shop.
import { isCountedOrder } from '@rules/order-status';
import { SLOTS, isSlotOpen, nextMorning } from '@rules/slots';
import { changedLines } from '@rules/usual-lines';
import { isFor } from '@rules/planning/usual-offer';
import { isUnsent } from '@/store/queue/entries';
import { existingOrderFor, firstDraft, newDraft } from './draft';

const NONE = [];

/** The shop's usual lines in that slot, under today's names and prices. */
export const usualLinesOf = ({ usual, itemsById }, slot) =>
  (usual?.[slot] ?? NONE).flatMap(({ itemId, unit, quantity }) => {
    const item = itemsById.get(itemId);
    return item ? [{ itemId, name: item.name, unit, unitPrice: item.price, quantity }] : [];
  });

/** Among the shop's usual slots that are open: the `asked` one, or else one that is still empty. */
export function likelySlotOf(shop, date, asked) {
  const open = SLOTS.filter((slot) => isSlotOpen(shop.calendar, date, slot));
  const usual = shop.usual?.slots.filter((slot) => open.includes(slot)) ?? NONE;
  const likely = usual.length > 0 ? usual : open;
  const isEmpty = (slot) => !shop.orders.filter(isCountedOrder).some(isFor(date, slot));
  if (likely.includes(asked)) return asked;
  return usual.find(isEmpty) ?? likely[0] ?? SLOTS[0];
}

/** The draft on the shop's usual lines, or on none when its slot has an order that they would be laid over. */
function withUsualLines(draft, shop) {
  const lines = existingOrderFor(draft, shop) ? NONE : usualLinesOf(shop, draft.slot);
  return { ...draft, lines, opening: { ...draft.opening, lines } };
}

/** The draft on which the form opens: the order that `params` name, an unsent one in the slot, or else the usual. */
export function firstDraftFor(shop, params) {
  const date = params.date ?? nextMorning(shop.calendar);
  const slot = params.slot ?? likelySlotOf(shop, date);
  const isMeant = ({ id, order }) => (params.entryKey ? id === params.entryKey : isFor(date, slot)(order));
  const entry = shop.entries.filter(isUnsent).find(isMeant);
  const order = shop.orders.find(({ id }) => id === params.fromOrderId);
  if (entry || order) return firstDraft({ date, slot }, shop, { entry, order });
  return withUsualLines(newDraft(shop, { date, slot }), shop);
}

/** Whether the draft's lines are somebody's wish, and not merely the usual ones. */
export const hasOwnLines = ({ lines, opening, entryIds, fromOrderId }) =>
  entryIds.length > 0 ||
  Boolean(fromOrderId) ||
  changedLines(opening.lines, lines).length > 0 ||
  lines.some((line) => line.problem);

/** The draft `after` a change. Until a quantity is typed, the lines follow the chosen slot. */
export function followingSlot(before, after, shop) {
  const isMoved = before.date !== after.date || before.slot !== after.slot;
  return isMoved && !hasOwnLines(after) ? withUsualLines(after, shop) : after;
}
