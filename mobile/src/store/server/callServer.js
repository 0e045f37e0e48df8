import { request } from '@/services/http';
import { removeSecret } from '@/services/storage/secrets';
import { noteClockOffset } from './clock';
import { selectIsOnline, serverAnswered, serverSilent } from './reachability';
import { SESSION_SECRET, selectToken, sessionClosed } from '../session/slice';

const SIGNED_OUT = { code: 'signed_out', message: 'You have been signed out.', temporary: true };

/**
 * Every call to the API goes through here, so that each one also tells whether we are online,
 * what time it is and whether the session still holds. Takes a `Call`, and resolves to `{ data }` or `{ error }`
 * with an `ApiError`; services/http.js describes both. A call that brings its own token may outlive the session.
 */
export const callServer = (call) => async (dispatch, getState) => {
  const token = selectToken(getState());
  const { data, error, clockOffset, timedOut } = await request({ token, ...call });

  if (clockOffset === undefined) {
    // A proxy may fail writes while reads pass. Going offline and back would refetch every list each time.
    const isWrite = (call.method ?? 'GET') !== 'GET';
    dispatch(isWrite && !timedOut ? probeServer() : serverSilent(error));
  } else {
    dispatch(noteClockOffset(clockOffset));
    if (!selectIsOnline(getState())) dispatch(serverAnswered());
  }

  if (call.token) return error ? { error } : { data };
  if (token !== selectToken(getState())) return { error: SIGNED_OUT };
  if (token && error?.status === 401) {
    dispatch(sessionClosed('expired'));
    await removeSecret(SESSION_SECRET);
    return { error: SIGNED_OUT };
  }
  return error ? { error } : { data };
};

export const probeServer = () => callServer({ path: '/health' });
