import { sessionClosed, sessionOpened } from './slice';

/**
 * Makes a reducer's state belong to one account: it starts afresh when that account signs out or
 * another signs in. An expired session leaves it in place for the account's return.
 */
export const ownedByAccount = (reducer) => (state, action) => {
  if (sessionClosed.match(action) && action.payload === 'left') return reducer(undefined, action);
  const uid = sessionOpened.match(action) && action.payload.user?.uid;
  if (uid && uid !== state.ownerUid) return { ...reducer(undefined, action), ownerUid: uid };
  return reducer(state, action);
};
