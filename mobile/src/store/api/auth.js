import { adoptProfile } from '../session/adoptProfile';
import { whenAnswered } from './base';
import { defineQueries, defineWrites } from './define';

const queries = defineQueries({ signInOptions: { query: () => ({ path: '/auth/options' }) } });

const post = (path) => (body) => ({ method: 'POST', path, body });

const writes = defineWrites({
  register: { query: post('/auth/register') },
  logIn: { query: post('/auth/login') },
  requestCode: { query: post('/auth/sms/request') },
  signInByCode: { query: post('/auth/sms/verify') },
  signInByGoogle: { query: post('/auth/google') },
  verifyPhone: { query: post('/me/phone'), onQueryStarted: whenAnswered(adoptProfile) },
  changePassword: {
    query: (body) => ({ method: 'PUT', path: '/me/password', body }),
    invalidatesTags: ['Me'],
  },
});

export const useSignInOptions = queries.signInOptions.useAnswer;
export const useRegister = writes.register.useMutation;
export const useLogIn = writes.logIn.useMutation;
export const useRequestCode = writes.requestCode.useMutation;
export const useSignInByCode = writes.signInByCode.useMutation;
export const useSignInByGoogle = writes.signInByGoogle.useMutation;
export const useVerifyPhone = writes.verifyPhone.useMutation;
export const useChangePassword = writes.changePassword.useMutation;
