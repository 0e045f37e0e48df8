import { adoptProfile } from '../session/adoptProfile';
import { whenAnswered } from './base';
import { defineQueries, defineWrites } from './define';

const queries = defineQueries({
  me: { query: () => ({ path: '/me' }), onQueryStarted: whenAnswered(adoptProfile), providesTags: ['Me'] },
});

const writes = defineWrites({
  saveProfile: {
    query: (body) => ({ method: 'PUT', path: '/me', body }),
    onQueryStarted: whenAnswered(adoptProfile),
    invalidatesTags: ['Calendar'],
  },
});

/** Keeps the session's user in step with changes made on other devices. */
export const useFreshProfile = queries.me.useQuerySubscription;
export const useSaveProfile = writes.saveProfile.useMutation;
