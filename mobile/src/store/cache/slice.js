// The last known answer to each query. Screens read from here, so they open at once and offline.
import { createAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { MINUTE_MS } from '@rules/dates';
import { sessionClosed } from '../session/slice';
import { withConnectionChange } from './connections';
import { findOrder, withOrderChanges } from './orders';

const MOST_OF_A_KIND = 20;
// A shop has one of each for every distributor, and needs them all to order without a signal.
const ALWAYS_KEPT = ['calendar', 'items', 'recentOrders'];
const EMPTY = { answers: {}, lateChanges: [] };

export const ordersChanged = createAction('cache/ordersChanged', (orders) => ({
  payload: { orders, at: Date.now() },
}));

export const connectionChanged = createAction('cache/connectionChanged');

const keyOf = (endpointName, arg) => `${endpointName} ${JSON.stringify(arg ?? null)}`;

// Answers are kept oldest first. One pushes out only its own kind, so browsing never empties another screen.
function withRoomFor(endpointName, answers) {
  if (ALWAYS_KEPT.includes(endpointName)) return answers;
  const ofKind = Object.keys(answers).filter((key) => answers[key].endpointName === endpointName);
  const surplus = ofKind.slice(0, 1 - MOST_OF_A_KIND);
  return Object.fromEntries(Object.entries(answers).filter(([key]) => !surplus.includes(key)));
}

function withAnswer(cache, { endpointName, originalArgs: arg }, fetched) {
  const key = keyOf(endpointName, arg);
  const { [key]: known, ...others } = cache.answers;
  if (fetched === undefined) return { ...cache, answers: others };

  // A slow answer may be older than a change that was heard of meanwhile.
  const lateChanges = cache.lateChanges.flatMap((change) => change.orders);
  const fresh = withOrderChanges({ endpointName, arg, data: fetched }, lateChanges);
  const data = copyWithStructuralSharing(known?.data, fresh);
  return { ...cache, answers: { ...withRoomFor(endpointName, others), [key]: { endpointName, arg, data } } };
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
export function cacheReducer(cache = EMPTY, action) {
  // A tab cannot tell why another has ended the session, so no ending leaves the account's lists behind.
  if (sessionClosed.match(action)) return { ...cache, ...EMPTY };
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
