import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { dateAfter, earliestToday } from '@rules/dates';
import { ORDER_DRAFTS, selectSaved, valueSaved } from '@/store/saved';
import { selectServerMinute } from '@/store/server/clock';
import { isTyped } from './draft';

// Long enough for its owner to learn that it was never ordered.
const DAYS_KEPT_AFTER_ITS_DATE = 7;
// Saving waits this long, so that the tap is drawn first.
const KEEP_AFTER_MS = 100;
const NONE = [];

const selectStored = (state) => selectSaved(state, ORDER_DRAFTS) ?? NONE;
const selectOldestDate = (state) =>
  dateAfter(earliestToday(selectServerMinute(state)), -DAYS_KEPT_AFTER_ITS_DATE);
const since = (oldestDate, drafts) => drafts.filter(({ date }) => date >= oldestDate);

const replaceDraft = (id, drafts) => (dispatch, getState) => {
  const stored = selectStored(getState());
  const others = since(selectOldestDate(getState()), stored).filter((draft) => draft.id !== id);
  if (drafts.length > 0 || others.length < stored.length) {
    dispatch(valueSaved({ name: ORDER_DRAFTS, value: [...drafts, ...others] }));
  }
};

export const forgetDraft = (id) => replaceDraft(id, NONE);

/**
 * Saves the draft a moment after it changes, for as long as it holds any typing. Gives `keepNow()`, to call before
 * the draft is sent or swapped for another, and `forget()`, after which no late save brings it back.
 */
export function useDraftKeeping(draft) {
  const dispatch = useDispatch();
  const unsaved = useRef(null);
  const isForgotten = useRef(false);

  function keepNow() {
    const latest = unsaved.current;
    unsaved.current = null;
    if (latest && !isForgotten.current) dispatch(replaceDraft(latest.id, isTyped(latest) ? [latest] : NONE));
  }

  function forget() {
    isForgotten.current = true;
    dispatch(forgetDraft(draft.id));
  }

  const keepSoon = useEffectEvent(() => setTimeout(keepNow, KEEP_AFTER_MS));
  useEffect(() => {
    unsaved.current = draft;
    keepSoon();
  }, [draft]);

  return { keepNow, forget };
}

/** Every saved draft, latest first. */
export const useSavedDrafts = () => since(useSelector(selectOldestDate), useSelector(selectStored));

/** The params that open the form on this draft, or on what it started from once it is forgotten. */
export const paramsOf = ({ id, party, editOrderId, entryIds }) => ({
  draftId: id,
  distributorUid: party.distributorUid,
  retailerUid: party.retailerUid,
  editOrderId,
  entryKey: entryIds.at(-1),
});

/** Whether a form opened with these params is about the same thing as the draft. A new order never reopens an edit. */
function continues(params, draft, partners) {
  if (params.draftId) return draft.id === params.draftId;
  if (params.entryKey) return draft.entryIds.includes(params.entryKey);
  if (params.editOrderId) return draft.editOrderId === params.editOrderId;
  if (draft.editOrderId || draft.entryIds.length > 0) return false;

  const fields = { ...draft, ...draft.party };
  const partner = partners.find(({ uid }) => uid === (fields.distributorUid ?? fields.retailerUid));
  const isAsked = (name) => !params[name] || params[name] === fields[name];
  return (
    ['distributorUid', 'retailerUid', 'date', 'slot', 'fromOrderId'].every(isAsked) &&
    Boolean(partner?.connected) &&
    !(draft.date < partner.calendar?.today)
  );
}

/** Gives `findDraft(params, partners)`: the latest one to go on with, if any. It does not follow the typing. */
export function useDraftFinder() {
  const store = useStore();
  return (params, partners) =>
    selectStored(store.getState()).find((draft) => continues(params, draft, partners));
}
