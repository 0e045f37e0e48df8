import { writeSecret } from '@/services/storage/secrets';
import { SESSION_SECRET, selectSession, sessionOpened } from './slice';

/** Puts the server's copy of the user into the session. */
export const adoptProfile = (user) => async (dispatch, getState) => {
  const { token, user: known } = selectSession(getState());
  if (!token || JSON.stringify(user) === JSON.stringify(known)) return;
  // Nothing is awaited first, or this could undo a sign-out.
  dispatch(sessionOpened({ token, user }));
  await writeSecret(SESSION_SECRET, { token, user });
};
