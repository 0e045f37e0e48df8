import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, user: null, expired: false },
  reducers: {
    /** `phone` is the number that a new account has just signed in with. */
    sessionOpened: (_, { payload: { token, user, phone } }) => ({ token, user, phone, expired: false }),
    /** Why: "left" by its user, "expired" on the server, or "absent" from this device. */
    sessionClosed: (_, { payload: why }) => ({ token: null, user: null, expired: why === 'expired' }),
    /** Follows the session's end, so that Sign in can say so. */
    accountDeleted: (session) => ({ ...session, deleted: true }),
  },
  selectors: {
    selectSession: (session) => session,
    selectToken: (session) => session.token,
    selectUser: (session) => session.user,
    selectUid: (session) => session.user?.uid,
  },
});

export const { sessionOpened, sessionClosed, accountDeleted } = sessionSlice.actions;
export const { selectSession, selectToken, selectUser, selectUid } = sessionSlice.selectors;

export const SESSION_SECRET = 'session';
