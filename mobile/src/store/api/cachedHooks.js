import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectAnswer } from '../cache/slice';

const useAnswer = (endpoint, arg, skip) =>
  useSelector((state) => (skip ? undefined : selectAnswer(state, endpoint.name, arg)));

// Leaving out the fetching flags spares a render on every background refresh.
const onlyError = ({ error }) => ({ error });

/** A hook `(arg, { skip })` that keeps a query fresh and gives `{ data, error, refetch }`. */
export function cachedQuery(endpoint) {
  const { useQuery } = endpoint;
  return function useCachedQuery(arg, { skip = false } = {}) {
    const { error, refetch } = useQuery(skip ? skipToken : arg, { selectFromResult: onlyError });
    return { data: useAnswer(endpoint, arg, skip), error, refetch };
  };
}

const errorAndPaging = ({ error, hasNextPage, isFetchingNextPage }) => ({
  error,
  hasNextPage,
  isFetchingNextPage,
});

/** As `cachedQuery` for a paged list: `data` is the rows so far, with `hasMore` and `loadMore`. */
export function cachedPages(endpoint) {
  const { useInfiniteQuery } = endpoint;
  return function useCachedPages(filters) {
    const query = useInfiniteQuery(filters, { selectFromResult: errorAndPaging });
    const pages = useAnswer(endpoint, filters)?.pages;
    return {
      data: pages?.flatMap((page) => page.data),
      error: query.error,
      refetch: query.refetch,
      hasMore: Boolean(pages?.at(-1).next),
      loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
    };
  };
}
