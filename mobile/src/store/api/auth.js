import { adoptProfile } from '../session/adoptProfile';
import { whenAnswered } from './base';
import { defineQueries, defineWrites } from './define';

const queries = defineQueries({
  signInOptions: { query: () => ({ path: '/auth/options' }) },
  inviter: { query: (uid) => ({ path: `/auth/invites/${encodeURIComponent(uid)}` }) },
});

const post = (path) => (body) => ({ method: 'POST', path, body });

/** For a body that holds either a `phone` or an `email`. */
const postByContact = (phonePath, emailPath) => (body) => post(body.email ? emailPath : phonePath)(body);

const logIn = post('/auth/login');

/** The account that has taken the email is the one just made, if the same password opens it. */
async function logInIfOurs(error, credentials, call) {
  if (error.code !== 'email_taken') return undefined;
  const outcome = await call(logIn(credentials));
  return outcome.error?.code === 'unauthorized' ? undefined : outcome;
}

const writes = defineWrites({
  register: { query: post('/auth/register'), recover: logInIfOurs },
  logIn: { query: logIn, harmless: true },
  requestCode: { query: postByContact('/auth/sms/request', '/auth/email/request'), harmless: true },
  signInByCode: { query: post('/auth/sms/verify'), harmless: true },
  signInByGoogle: { query: post('/auth/google'), harmless: true },
  resetPassword: { query: post('/auth/password/reset') },
  verifyContact: {
    query: postByContact('/me/phone', '/me/email'),
    onQueryStarted: whenAnswered(adoptProfile),
  },
  changePassword: {
    query: (body) => ({ method: 'PUT', path: '/me/password', body }),
    invalidatesTags: ['Me'],
  },
});

export const useSignInOptions = queries.signInOptions.useAnswer;
export const useInviter = queries.inviter.useAnswer;
export const useRegister = writes.register.useMutation;
export const useLogIn = writes.logIn.useMutation;
export const useRequestCode = writes.requestCode.useMutation;
export const useSignInByCode = writes.signInByCode.useMutation;
export const useSignInByGoogle = writes.signInByGoogle.useMutation;
export const useResetPassword = writes.resetPassword.useMutation;
export const useVerifyContact = writes.verifyContact.useMutation;
export const useChangePassword = writes.changePassword.useMutation;
