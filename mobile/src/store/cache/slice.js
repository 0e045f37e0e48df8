// The last known answer to each query. Screens read from here, so they open at once and offline.
import { createAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { MINUTE_MS } from '@rules/dates';
import { sessionClosed } from '../session/slice';

/** @typedef {{ endpointName: string, arg: any, data: any }} Answer */

/**
 * @typedef {object} CachePolicy How one query's answers are kept.
 * @property {object} endpoint Its RTK Query endpoint.
 * @property {number} keep How many answers stay once no screen is subscribed to them.
 * @property {boolean} isVital Nothing can be ordered without it, so it gets room on disk first.
 * @property {Record<string, (data: any, payload: any, arg: any) => any>} patches By action type: the data after that
 *   action, or the same data if it is not affected.
 */

/** @type {Map<string, CachePolicy>} */
const policies = new Map();

export const registerPolicy = (policy) => policies.set(policy.endpoint.name, policy);

/** `answers` are by key, least recently used first. */
const EMPTY = { answers: {}, recentChanges: [] };

export const answersLoaded = createAction('cache/answersLoaded');
const answerReleased = createAction('cache/answerReleased');

const keyOf = (endpointName, arg) => `${endpointName} ${JSON.stringify(arg ?? null)}`;

const without = (answers, keys) =>
  Object.fromEntries(Object.entries(answers).filter(([key]) => !keys.includes(key)));

const withLatest = (answers, key, answer) => ({ ...without(answers, [key]), [key]: answer });

function patched(answer, action) {
  const patch = policies.get(answer.endpointName)?.patches[action.type];
  const data = patch ? patch(answer.data, action.payload, answer.arg) : answer.data;
  return data === answer.data ? answer : { ...answer, data };
}

function withFetched(cache, { endpointName, originalArgs: arg }, fetched) {
  const key = keyOf(endpointName, arg);
  const known = cache.answers[key];
  // A slow answer may be older than a change that was heard of meanwhile.
  const fresh = cache.recentChanges.reduce(patched, { endpointName, arg, data: fetched });
  const data = copyWithStructuralSharing(known?.data, fresh.data);
  const answer = known && data === known.data ? known : { ...fresh, data };
  return { ...cache, answers: withLatest(cache.answers, key, answer) };
}

function withPatches(cache, action) {
  let { answers } = cache;
  for (const [key, answer] of Object.entries(cache.answers)) {
    const changed = patched(answer, action);
    if (changed !== answer) answers = { ...answers, [key]: changed };
  }
  return answers === cache.answers ? cache : { ...cache, answers };
}

function withRecentChange(cache, change) {
  const isRecent = ({ meta }) => meta.heardAt > change.meta.heardAt - MINUTE_MS;
  return { ...cache, recentChanges: [...cache.recentChanges.filter(isRecent), change] };
}

// A plain reducer: drafting thousands of orders through Immer would cost more than all the rest.
export function cacheReducer(cache = EMPTY, action) {
  // A tab cannot tell why another has ended the session, so no ending leaves the account's lists behind.
  if (sessionClosed.match(action)) return { ...cache, ...EMPTY };
  if (answersLoaded.match(action)) return { ...cache, answers: { ...action.payload, ...cache.answers } };
  if (answerReleased.match(action)) {
    const { key, evicted } = action.payload;
    return { ...cache, answers: withLatest(without(cache.answers, evicted), key, cache.answers[key]) };
  }

  const call = action.meta?.arg;
  const endpoint = policies.get(call?.endpointName)?.endpoint;
  if (endpoint?.matchFulfilled(action)) return withFetched(cache, call, action.payload);
  // A refusal means that the answer is no longer this account's to see. A lost signal means nothing.
  if (endpoint?.matchRejected(action) && action.payload?.temporary === false) {
    return { ...cache, answers: without(cache.answers, [keyOf(call.endpointName, call.originalArgs)]) };
  }
  return withPatches(action.meta?.heardAt ? withRecentChange(cache, action) : cache, action);
}

/** @returns {Record<string, Answer>} */
export const selectAnswers = (state) => state.cache.answers;

export const dataIn = (answers, endpoint, arg) => answers[keyOf(endpoint.name, arg)]?.data;

export const isVital = ({ endpointName }) => policies.get(endpointName)?.isVital;

/** RTK Query holds an entry for just as long as something is subscribed to it. */
export const isSubscribedTo = (state, { endpointName, arg }) =>
  policies.get(endpointName)?.endpoint.select(arg)(state).isUninitialized === false;

/** Marks an answer as just used, and evicts the oldest unused ones of the same query beyond its `keep`. */
export const releaseAnswer = (endpointName, arg) => (dispatch, getState) => {
  const state = getState();
  const answers = selectAnswers(state);
  const key = keyOf(endpointName, arg);
  if (!answers[key]) return;
  const isUnused = (answer) => answer.endpointName === endpointName && !isSubscribedTo(state, answer);
  const others = Object.keys(answers).filter((each) => each !== key && isUnused(answers[each]));
  const evicted = others.reverse().slice(policies.get(endpointName).keep - 1);
  dispatch(answerReleased({ key, evicted }));
};

/** Fetches every kept answer again, subscribed to or not. Without a signal they stay as they are. */
export const refetchKeptAnswers = () => (dispatch, getState) => {
  const refetch = ({ endpointName, arg }) =>
    dispatch(policies.get(endpointName).endpoint.initiate(arg, { subscribe: false, forceRefetch: true }));
  const declared = Object.values(selectAnswers(getState())).filter((each) => policies.has(each.endpointName));
  return Promise.all(declared.map(refetch));
};
