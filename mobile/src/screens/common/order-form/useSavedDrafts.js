import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectSaved, valueSaved } from '@/store/saved';
import { hasContent } from './draft';

const NAME = 'order drafts';
const MOST_KEPT = 5;
// Saving waits this long, so that the tap is drawn first.
const KEEP_AFTER_MS = 100;
const NONE = [];
const PARAMS = ['distributorUid', 'date', 'slot', 'editOrderId', 'fromOrderId', 'entryKey', 'repeat'];

/** Each way into the form has a draft of its own, so that one never overwrites another. */
export const originOf = (params) => PARAMS.map((name) => params[name]).join();

const selectDrafts = (state) => selectSaved(state, NAME) ?? NONE;

/** Saves the draft of the form that was opened with `params`, or with no draft forgets it. */
export const keepDraft = (params, draft) => (dispatch, getState) => {
  const others = selectDrafts(getState()).filter((saved) => originOf(saved.params) !== originOf(params));
  const value = draft ? [{ params, draft }, ...others].slice(0, MOST_KEPT) : others;
  dispatch(valueSaved({ name: NAME, value }));
};

/**
 * Saves each touched draft a moment after it changes. Gives `keepNow()`, to call before the draft is sent or
 * forgotten, so that a late save cannot bring it back.
 */
export function useDraftKeeping(params, draft) {
  const dispatch = useDispatch();
  const unsaved = useRef(null);

  function keepNow() {
    if (unsaved.current) dispatch(unsaved.current);
    unsaved.current = null;
  }

  const keepSoon = useEffectEvent(() => setTimeout(keepNow, KEEP_AFTER_MS));
  useEffect(() => {
    if (!draft.touched) return;
    unsaved.current = keepDraft(params, hasContent(draft) ? draft : undefined);
    keepSoon();
  }, [params, draft]);

  return keepNow;
}

/** A draft for a day that is over, or for a distributor that is gone, is neither listed nor reopened. */
export const isDraftUsable = ({ party, date }, partners) =>
  partners.some(({ uid, calendar }) => uid === party.distributorUid && !(date < calendar?.today));

/** Every `{ params, draft }`, latest first, and a way to forget one. */
export function useSavedDrafts() {
  const dispatch = useDispatch();
  return [useSelector(selectDrafts), (params) => dispatch(keepDraft(params))];
}

/** Gives `readDraft(params)`, without following the draft as it is typed. */
export function useDraftReader() {
  const store = useStore();
  return (params) =>
    selectDrafts(store.getState()).find((saved) => originOf(saved.params) === originOf(params))?.draft;
}
