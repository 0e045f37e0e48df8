// What a person can do with the queue. Each is stored at once, whatever the network is doing.
import { v4 as newId } from 'uuid';
import { isFor } from '@rules/planning/usual-offer';
import { selectKnownOrder, selectKnownOrders } from '../api/orders';
import { selectUid } from '../session/slice';
import { firstOutcome } from './callers';
import { isUnsent, partnerOf, withBody } from './entries';
import { sendQueue } from './sender';
import { selectAllEntries, selectEntry } from './slice';
import { changeEntry } from './stored';
import { discarding, waiting } from './transitions';

const NOT_STORED = {
  state: 'failed',
  error: { code: 'not_stored', message: 'Could not save on this phone. Free some space and try again.' },
};

const sendAndWait = (entryId) => (dispatch) => {
  const outcome = dispatch(firstOutcome(entryId));
  dispatch(sendQueue());
  return outcome;
};

/** The delivered orders in a new order's slot that this phone knows of, and so that the form has warned of. */
function deliveredInSlot(state, draft) {
  const { uid } = partnerOf(draft);
  const ids = selectKnownOrders(state)
    .filter(isFor(draft.order.deliveryDate, draft.order.slot))
    .filter(
      (order) => order.status === 'delivered' && [order.distributorUid, order.retailerUid].includes(uid),
    )
    .map(({ id }) => id);
  return [...new Set(ids)];
}

/** Tells the server what the person saw, so that it refuses to do anything else. */
function withWhatWasSeen(state, draft, expectedTotal = draft.order?.total) {
  if (draft.kind === 'request') return draft;
  // A distributor's currency is fixed by its first order, so an edit cannot meet another.
  if (draft.kind === 'edit') return withBody(draft, { expectedTotal });
  const seenDelivered = deliveredInSlot(state, draft);
  return withBody(draft, { expectedTotal, expectedCurrency: draft.order.currency, seenDelivered });
}

// A discarded order is cancelled before a new one is placed, but a discarded edit is simply edited over.
const isReplaceable = ({ kind, state }) => state !== 'kept' && (state !== 'discarding' || kind === 'edit');

const store = (draft, replaced) => (dispatch, getState) => {
  const state = getState();
  const place = {
    id: replaced?.id ?? newId(),
    uid: selectUid(state),
    position: (selectAllEntries(state).at(-1)?.position ?? 0) + 1,
  };
  const edited = draft.kind === 'edit' ? selectKnownOrder(state, draft.order.id) : undefined;
  return dispatch(changeEntry(place, (stored) => waiting({ ...draft, ...place }, stored, edited)));
};

/**
 * Stores a draft from entries.js and starts sending it. `replaces` names an entry whose place it takes, however far
 * that has got: if its order has arrived, the draft becomes a change to that order. `expectedTotal` is the total
 * that the person has agreed to, if not that of the draft's lines.
 *
 * Resolves within moments to `{ state, entryId, result, error }`, where `state` is:
 * - "sent", with `result`;
 * - "refused", with `error`. That includes another total (`total_changed`) and missing items (`item_unavailable`);
 * - "waiting": from now on those two refusals no longer stop it, and leave a notice;
 * - "duplicate": nothing was stored, as `entryId` already waits on the same subject;
 * - "failed", with `error`: nothing was stored.
 */
export const submit =
  (draft, { replaces, expectedTotal } = {}) =>
  async (dispatch, getState, { queueWork: { submitting } }) => {
    const onSubject = selectAllEntries(getState())
      .filter(({ subject }) => subject === draft.subject)
      .filter(isReplaceable);
    const rival = onSubject.find(({ id, state }) => state === 'waiting' && id !== replaces);
    if (rival || submitting.has(draft.subject)) return { state: 'duplicate', entryId: rival?.id };

    const named = onSubject.find(({ id }) => id === replaces);
    const replaced = named ?? onSubject.find((entry) => isUnsent(entry) || entry.state === 'discarding');
    submitting.add(draft.subject);
    try {
      const { id } = await dispatch(store(withWhatWasSeen(getState(), draft, expectedTotal), replaced));
      // The order has moved to another slot or party.
      if (replaces && !named) dispatch(discard(replaces));
      return await dispatch(sendAndWait(id));
    } catch {
      return NOT_STORED;
    } finally {
      submitting.delete(draft.subject);
    }
  };

/**
 * Takes an entry back, however far it has got: what has arrived is cancelled, or put back as it was.
 * `kind` is what the person took it for, as a new order may have become an edit meanwhile.
 *
 * Resolves within moments to `{ state, error }`, where `state` is "discarded"; "waiting" until the server can be
 * reached; "kept", as `error` explains; or "failed", when nothing was stored.
 */
export const discard = (id, kind) => async (dispatch, getState) => {
  const known = selectEntry(getState(), id);
  const takenBack = (stored) => (stored && isReplaceable(stored) ? discarding(stored, kind) : stored);
  try {
    const entry = known && (await dispatch(changeEntry(known, takenBack)));
    if (entry?.state === 'kept') return { state: 'kept', error: entry.refusal };
    if (!entry) return { state: 'discarded' };
    const outcome = await dispatch(sendAndWait(id));
    // A discarded edit is undone by another edit.
    return { sent: { state: 'discarded' }, refused: { ...outcome, state: 'kept' } }[outcome.state] ?? outcome;
  } catch {
    return NOT_STORED;
  }
};

/** Closes the notice of a "changed" or "kept" entry. */
export const dismiss = (id) => async (dispatch, getState) => {
  const known = selectEntry(getState(), id);
  const dismissed = (stored) => {
    if (stored?.state === 'changed') return { ...stored, state: 'sent' };
    return stored?.state === 'kept' ? null : stored;
  };
  if (known) await dispatch(changeEntry(known, dismissed));
};
