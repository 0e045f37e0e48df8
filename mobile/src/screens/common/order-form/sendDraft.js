import { dayOf, slotLabel } from '@rules/slots';
import { repriced } from '@rules/usual-lines';
import { awaitsRepetition } from '@rules/usual-offer';
import { showToast } from '@/components/feedback/toast';
import { money } from '@/services/deviceFormat';
import { discard, dismiss, submit } from '@/store/queue/actions';
import { isUnsent } from '@/store/queue/entries';
import { selectAllEntries } from '@/store/queue/slice';
import { entryFor, ownEntries } from './draft';
import { keepDraft } from './useSavedDrafts';

const STORED = ['sent', 'waiting', 'refused'];

function confirmationOf({ state, result }, { date, slot, editOrderId, repeat, lostRepeat }) {
  const when = slotLabel(date, slot);
  const once = editOrderId && lostRepeat ? ' An edit does not repeat.' : '';
  if (state === 'waiting')
    return { kind: 'info', text: `Saved for ${when}. It will be sent by itself.${once}` };
  const done = `${editOrderId ? 'Order changed' : 'Order placed'} for ${when} · ${money(result.total, result.currency)}`;
  if (once) return { kind: 'info', text: `${done}.${once}` };
  return { text: repeat ? `${done}. It will repeat.` : done };
}

/** Hands the draft of the form opened with `params` to the queue, and resolves to the queue's outcome. */
export const sendDraft = (params, draft, partner) => async (dispatch, getState) => {
  const entry = entryFor(draft, {
    lines: repriced(draft.lines, partner.itemsById).lines,
    closesAt: dayOf(partner.calendar, draft.date)[draft.slot].closesAt,
    replacesRepetition: awaitsRepetition(partner, draft.date, draft.slot),
  });
  const { entries } = partner;
  // Entries of another distributor too: Fix may have moved the order here.
  const own = ownEntries(draft, selectAllEntries(getState()));
  const candidates = entry.kind === 'edit' ? [...entries.filter(isUnsent), ...own] : own;
  const replaced = candidates.find(({ subject }) => subject === entry.subject) ?? own[0];
  const outcome = await dispatch(submit(entry, { replaces: replaced?.id }));
  if (!STORED.includes(outcome.state)) return outcome;

  // The queue has it now. Drop the saved draft, the entries that it replaces, and any notice of an older total.
  dispatch(keepDraft(params));
  for (const { id, state } of own) if (state === 'refused' && id !== replaced.id) dispatch(discard(id));
  for (const { id, accepted } of entries)
    if (accepted && accepted.id === draft.editOrderId && id !== replaced?.id) dispatch(dismiss(id));
  if (outcome.state !== 'refused') showToast(confirmationOf(outcome, draft));
  return outcome;
};
