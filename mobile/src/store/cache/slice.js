// The last known answer to each query. Screens read from here, so they open at once and offline.
import { createAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { MINUTE_MS } from '@rules/dates';
import { withConnectionChange } from './connections';
import { findOrder, withOrderChanges } from './orders';

const MOST_ANSWERS = 80;

export const ordersChanged = createAction('cache/ordersChanged', (orders) => ({
  payload: { orders, at: Date.now() },
}));

export const connectionChanged = createAction('cache/connectionChanged');

const keyOf = (endpointName, arg) => `${endpointName} ${JSON.stringify(arg ?? null)}`;

// Answers are kept oldest first, so the least recently fetched go first.
function withAnswer(cache, { endpointName, originalArgs: arg }, fetched) {
  const key = keyOf(endpointName, arg);
  const { [key]: known, ...others } = cache.answers;
  const kept = Object.fromEntries(Object.entries(others).slice(1 - MOST_ANSWERS));
  if (fetched === undefined) return { ...cache, answers: kept };

  // A slow answer may be older than a change that was heard of meanwhile.
  const lateChanges = cache.lateChanges.flatMap((change) => change.orders);
  const fresh = withOrderChanges({ endpointName, arg, data: fetched }, lateChanges);
  const data = copyWithStructuralSharing(known?.data, fresh);
  return { ...cache, answers: { ...kept, [key]: { endpointName, arg, data } } };
}

function withEachAnswer(cache, dataFor) {
  const answers = Object.entries(cache.answers).map(([key, answer]) => {
    const data = dataFor(answer);
    return [key, data === answer.data ? answer : { ...answer, data }];
  });
  return { ...cache, answers: Object.fromEntries(answers) };
}

function withOrders(cache, change) {
  const lateChanges = [...cache.lateChanges.filter(({ at }) => at > change.at - MINUTE_MS), change];
  return withEachAnswer({ ...cache, lateChanges }, (answer) => withOrderChanges(answer, change.orders));
}

// A plain reducer: drafting thousands of orders through Immer would cost more than all the rest.
export function cacheReducer(cache = { answers: {}, lateChanges: [] }, action) {
  if (ordersChanged.match(action)) return withOrders(cache, action.payload);
  if (connectionChanged.match(action)) {
    return withEachAnswer(cache, (answer) => withConnectionChange(answer, action.payload));
  }
  if (action.type === 'api/executeQuery/fulfilled') return withAnswer(cache, action.meta.arg, action.payload);
  if (action.type === 'api/executeQuery/rejected' && action.payload?.temporary === false) {
    return withAnswer(cache, action.meta.arg, undefined);
  }
  return cache;
}

export const selectAnswer = (state, endpointName, arg) => state.cache.answers[keyOf(endpointName, arg)]?.data;

export const selectKnownOrder = (state, id) => findOrder(state.cache.answers, id);
