import { dayOf, slotLabel } from '@rules/slots';
import { awaitsRepetition } from '@rules/planning/usual-offer';
import { showToast } from '@/components/feedback/toast';
import { money } from '@/services/deviceFormat';
import { discard, dismiss } from '@/store/queue/actions';
import { isUnsent } from '@/store/queue/entries';
import { selectAllEntries } from '@/store/queue/slice';
import { entryFor, ownEntries, partyOf } from './draft';
import { pricedDraft } from './pricing';
import { submitAsShown } from './submitAsShown';
import { forgetDraft } from './useSavedDrafts';

const STORED = ['sent', 'waiting', 'refused'];

function confirmationOf({ state, result }, { party, date, slot, editOrderId, repeat, lostRepeat }) {
  const when = [party.retailerName, slotLabel(date, slot)].filter(Boolean).join(', ');
  const once = editOrderId && lostRepeat ? ' An edit does not repeat.' : '';
  if (state === 'waiting')
    return { kind: 'info', text: `Saved for ${when}. It will be sent by itself.${once}` };
  const total = money(result.total, result.currency);
  const done = editOrderId ? `Order changed for ${when} · ${total}` : `Order placed for ${when} · ${total}`;
  if (once) return { kind: 'info', text: `${done}.${once}` };
  return { text: repeat ? `${done}. It will repeat.` : done };
}

/** Hands the draft to the queue at the prices that `partner` holds, and resolves as `submitAsShown` does. */
export const sendDraft = (draft, partner, confirm) => async (dispatch, getState) => {
  const { requested, total } = pricedDraft(draft, partner);
  const entryOf = (lines) =>
    entryFor(draft, {
      ...partyOf(partner),
      lines,
      closesAt: dayOf(partner.calendar, draft.date)[draft.slot].closesAt,
      replacesRepetition: !partner.isShop && awaitsRepetition(partner, draft.date, draft.slot),
    });
  const entry = entryOf(requested);
  const { entries } = partner;
  const own = ownEntries(draft, selectAllEntries(getState()));
  const candidates = entry.kind === 'edit' ? [...entries.filter(isUnsent), ...own] : own;
  const replaced = candidates.find(({ subject }) => subject === entry.subject) ?? own[0];
  const shown = { lines: requested, total, currency: partner.currency };
  const outcome = await dispatch(submitAsShown(shown, entryOf, confirm, replaced?.id));
  if (!STORED.includes(outcome.state)) return outcome;

  // The queue has it now. Drop the saved draft, the entries that it replaces, and any notice of an older total.
  dispatch(forgetDraft(draft.id));
  for (const { id, state } of own) if (state === 'refused' && id !== replaced.id) dispatch(discard(id));
  for (const { id, accepted } of entries)
    if (accepted && accepted.id === draft.editOrderId && id !== replaced?.id) dispatch(dismiss(id));
  if (outcome.state !== 'refused') showToast(confirmationOf(outcome, draft));
  return outcome;
};
