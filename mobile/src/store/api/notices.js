import { createAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectServerMinute } from '../server/clock';
import { whenAnswered, wholeList } from './base';
import { defineQueries, defineWrites } from './define';

const noticesDismissed = createAction('cache/noticesDismissed');

const queries = defineQueries({
  notices: {
    queryFn: wholeList(() => ({ path: '/notices' })),
    providesTags: ['Notices'],
    patches: { [noticesDismissed.type]: (notices, ids) => notices.filter(({ id }) => !ids.includes(id)) },
  },
});

// Each takes the ids that were on show, newest first.
const dismissal = (callFor) => ({
  query: ([id]) => ({ method: 'DELETE', ...callFor(id) }),
  onQueryStarted: whenAnswered((_, ids) => noticesDismissed(ids)),
  invalidatesTags: ['Notices'],
});

const writes = defineWrites({
  dismissNotice: dismissal((id) => ({ path: `/notices/${id}` })),
  dismissNotices: dismissal((through) => ({ path: '/notices', params: { through } })),
});

export const useDismissNotice = writes.dismissNotice.useMutation;
export const useDismissNotices = writes.dismissNotices.useMutation;

const useFetchedNotices = queries.notices.useAnswer;

/** The notices whose day has not passed as of this minute, offline too. */
export function useNotices() {
  const { data = [] } = useFetchedNotices();
  const now = useSelector(selectServerMinute);
  return data.filter(({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > now);
}
