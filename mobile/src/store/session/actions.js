import { request } from '@/services/http';
import { removeEntries } from '@/services/queueStorage';
import { readSecret, removeSecret, writeSecret } from '@/services/secrets';
import { loadQueue } from '../queue/stored';
import { SESSION_SECRET, selectSession, selectToken, sessionClosed, sessionOpened } from './slice';

const LEFT_SESSIONS_SECRET = 'left-sessions';

/** Takes up the session stored on this device, if any. */
export const restoreSession = () => async (dispatch) => {
  // A keychain restored from another phone cannot be read; signing in again replaces it.
  const session = await readSecret(SESSION_SECRET).catch(() => null);
  dispatch(session ? sessionOpened(session) : sessionClosed('absent'));
  await dispatch(loadQueue());
};

/** Takes a sign-in's answer, `{ token, user }`. */
export const openSession =
  ({ token, user }) =>
  async (dispatch) => {
    await writeSecret(SESSION_SECRET, { token, user });
    dispatch(sessionOpened({ token, user }));
    await dispatch(loadQueue());
  };

export const updateUser = (user) => async (dispatch, getState) => {
  const session = selectSession(getState());
  if (session.token && JSON.stringify(user) !== JSON.stringify(session.user)) {
    await dispatch(openSession({ token: session.token, user }));
  }
};

/** Forgets the account on this device: its session, queue, cache and drafts. */
export const forgetAccount = () => async (dispatch, getState) => {
  const { user } = selectSession(getState());
  dispatch(sessionClosed('left'));
  await removeSecret(SESSION_SECRET);
  if (user) await removeEntries(user.uid);
};

const readLeftSessions = async () => (await readSecret(LEFT_SESSIONS_SECRET).catch(() => null)) ?? [];

/** Ends on the server the sessions that were left here, which also stops their pushes. */
export async function endLeftSessions() {
  for (const token of await readLeftSessions()) {
    const { error } = await request({ method: 'POST', path: '/auth/logout', token });
    if (error?.temporary) return;
    const rest = (await readLeftSessions()).filter((other) => other !== token);
    await (rest.length > 0 ? writeSecret(LEFT_SESSIONS_SECRET, rest) : removeSecret(LEFT_SESSIONS_SECRET));
  }
}

/** Works without a signal too: the server hears of it as soon as it can be reached. */
export const signOut = () => async (dispatch, getState) => {
  await writeSecret(LEFT_SESSIONS_SECRET, [...(await readLeftSessions()), selectToken(getState())]);
  await dispatch(forgetAccount());
  await endLeftSessions();
};
