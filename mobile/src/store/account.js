// Signing in and out: what spans the session and the queue.
import { addListener } from '@reduxjs/toolkit';
import { request } from '@/services/http';
import { readSecret, removeSecret, writeSecret } from '@/services/storage/secrets';
import { defineWrites } from './api/define';
import { clearQueue, loadQueue } from './queue/stored';
import { SESSION_SECRET, accountDeleted, selectSession, sessionClosed, sessionOpened } from './session/slice';

const LEFT_SESSIONS_SECRET = 'left-sessions';

/** Takes up the session stored on this device, if any. */
export const restoreSession = () => async (dispatch) => {
  // A keychain restored from another phone cannot be read; signing in again replaces it.
  const session = await readSecret(SESSION_SECRET).catch(() => null);
  dispatch(session ? sessionOpened(session) : sessionClosed('absent'));
  await dispatch(loadQueue());
};

/** Takes a sign-in's answer, `{ token, user }`, with the `phone` if it was by SMS. */
export const openSession =
  ({ token, user, phone }) =>
  async (dispatch) => {
    await writeSecret(SESSION_SECRET, { token, user, phone });
    dispatch(sessionOpened({ token, user, phone }));
    await dispatch(loadQueue());
  };

/** Forgets the account on this device: its session, queue, cache and drafts. */
const forgetAccount = (user) => async (dispatch) => {
  dispatch(sessionClosed('left'));
  await Promise.all([user && dispatch(clearQueue(user.uid)), removeSecret(SESSION_SECRET)]);
};

async function deleteAccount(_, { dispatch, getState }, _options, call) {
  const { token, user } = selectSession(getState());

  async function send() {
    // With its own token: the stream may report the session's end before this answer comes.
    const outcome = await call({ method: 'DELETE', path: '/account', token });
    if (outcome.error) return outcome;
    await dispatch(forgetAccount(user));
    dispatch(accountDeleted());
    return outcome;
  }

  // With a session that has ended, a repeat deletes nothing, and tells whether the first try did.
  function findOut({ payload: why }, { unsubscribe }) {
    unsubscribe();
    if (why === 'expired') send();
  }

  const outcome = await send();
  if (outcome.error?.temporary) dispatch(addListener({ actionCreator: sessionClosed, effect: findOut }));
  return outcome;
}

const writes = defineWrites({ deleteAccount: { queryFn: deleteAccount } });

export const useDeleteAccount = writes.deleteAccount.useMutation;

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
  const { token, user } = selectSession(getState());
  await writeSecret(LEFT_SESSIONS_SECRET, [...(await readLeftSessions()), token]);
  await dispatch(forgetAccount(user));
  await endLeftSessions();
};
