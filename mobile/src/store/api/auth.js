import { api, whenAnswered } from './base';
import { cachedQuery } from './cachedHooks';
import { adoptProfile } from '../session/actions';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => {
    const post = (path, options) =>
      build.mutation({ query: (body) => ({ method: 'POST', path, body }), ...options });
    return {
      signInOptions: build.query({ query: () => ({ path: '/auth/options' }) }),
      register: post('/auth/register'),
      logIn: post('/auth/login'),
      requestCode: post('/auth/sms/request'),
      signInByCode: post('/auth/sms/verify'),
      signInByGoogle: post('/auth/google'),
      verifyPhone: post('/me/phone', { onQueryStarted: whenAnswered(adoptProfile) }),
      changePassword: build.mutation({
        query: (body) => ({ method: 'PUT', path: '/me/password', body }),
        invalidatesTags: ['Me'],
      }),
    };
  },
});

export const useSignInOptions = cachedQuery(endpoints.signInOptions);
export const useRegister = endpoints.register.useMutation;
export const useLogIn = endpoints.logIn.useMutation;
export const useRequestCode = endpoints.requestCode.useMutation;
export const useSignInByCode = endpoints.signInByCode.useMutation;
export const useSignInByGoogle = endpoints.signInByGoogle.useMutation;
export const useVerifyPhone = endpoints.verifyPhone.useMutation;
export const useChangePassword = endpoints.changePassword.useMutation;
