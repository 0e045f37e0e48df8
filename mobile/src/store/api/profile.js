import { adoptProfile } from '../session/actions';
import { api, whenAnswered } from './base';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    me: build.query({
      query: () => ({ path: '/me' }),
      onQueryStarted: whenAnswered(adoptProfile),
      providesTags: ['Me'],
    }),
    saveProfile: build.mutation({
      query: (body) => ({ method: 'PUT', path: '/me', body }),
      onQueryStarted: whenAnswered(adoptProfile),
      invalidatesTags: ['Calendar'],
    }),
  }),
});

/** Keeps the session's user in step with changes made on other devices. */
export const useFreshProfile = endpoints.me.useQuerySubscription;
export const useSaveProfile = endpoints.saveProfile.useMutation;
