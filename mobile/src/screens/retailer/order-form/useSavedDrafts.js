import { useDispatch, useSelector, useStore } from 'react-redux';
import { selectSaved, valueSaved } from '@/store/saved';

const NAME = 'order drafts';
const MOST_KEPT = 5;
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
