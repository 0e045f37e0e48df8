// How endpoints are declared. docs/architecture.md has an example of a query and of a write.
import { skipToken } from '@reduxjs/toolkit/query';
import { use, useState } from 'react';
import { useSelector } from 'react-redux';
import { dataIn, registerPolicy, releaseAnswer, selectAnswers } from '../cache/slice';
import { api } from './base';
import { BeforeFirstFrameContext } from './firstFrame';
import { createSender, performWrite } from './intents';

const USUALLY_KEPT = 20;

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

function inject(declarations, define) {
  const { endpoints } = api.injectEndpoints({
    endpoints: (build) => mapValues(declarations, (declaration, name) => define(build, declaration, name)),
  });
  return mapValues(declarations, (_, name) => endpoints[name]);
}

// Leaving out the fetching flags spares a render on every background refresh.
const onlyError = ({ error }) => ({ error });

// RTK Query refuses to refetch what has not started. A held query starts with the next frame.
const fetchedAnyway = async () => ({});

function answerHook({ useQuery }, selectAnswer) {
  return function useAnswer(arg, { skip = false } = {}) {
    const data = useSelector((state) => (skip ? undefined : selectAnswer(state, arg)));
    const isHeld = use(BeforeFirstFrameContext) && data !== undefined;
    const { error, refetch } = useQuery(skip || isHeld ? skipToken : arg, { selectFromResult: onlyError });
    return { data, error, refetch: isHeld ? fetchedAnyway : refetch };
  };
}

const errorAndPaging = ({ error, hasNextPage, isFetchingNextPage }) => ({
  error,
  hasNextPage,
  isFetchingNextPage,
});

function pagesHook({ useInfiniteQuery }, selectAnswer) {
  return function usePages(filters) {
    const query = useInfiniteQuery(filters, { selectFromResult: errorAndPaging });
    const pages = useSelector((state) => selectAnswer(state, filters))?.pages;
    return {
      data: pages?.flatMap((page) => page.data),
      error: query.error,
      refetch: query.refetch,
      hasMore: Boolean(pages?.at(-1).next),
      loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
    };
  };
}

function buildQuery(build, declaration, name) {
  const define = declaration.infiniteQueryOptions ? build.infiniteQuery : build.query;
  return define({
    ...declaration,
    async onCacheEntryAdded(arg, { dispatch, cacheEntryRemoved }) {
      await cacheEntryRemoved;
      dispatch(releaseAnswer(name, arg));
    },
  });
}

/**
 * Declares queries by name. Each takes RTK Query's options, and those of `CachePolicy`.
 * It gives back their endpoints, each with two more members:
 * - `useAnswer(arg, { skip })` keeps the answer fresh and gives `{ data, error, refetch }`. For a `pagedList`,
 *   `data` is the rows so far, beside `hasMore` and `loadMore`;
 * - `selectAnswer(state, arg)` gives the last known data.
 */
export function defineQueries(declarations) {
  return mapValues(inject(declarations, buildQuery), (endpoint, name) => {
    const { keep = USUALLY_KEPT, isVital = false, patches = {}, infiniteQueryOptions } = declarations[name];
    registerPolicy({ endpoint, keep, isVital, patches });
    const selectAnswer = (state, arg) => dataIn(selectAnswers(state), endpoint, arg);
    const hookFor = infiniteQueryOptions ? pagesHook : answerHook;
    return { ...endpoint, selectAnswer, useAnswer: hookFor(endpoint, selectAnswer) };
  });
}

function buildWrite(build, declaration) {
  const { onQueryStarted, invalidatesTags } = declaration;
  return build.mutation({
    queryFn: performWrite(declaration),
    onQueryStarted: ({ arg }, lifecycle) => onQueryStarted?.(arg, lifecycle),
    invalidatesTags:
      typeof invalidatesTags === 'function'
        ? (data, error, { arg }) => invalidatesTags(data, error, arg)
        : invalidatesTags,
  });
}

function writeHook({ useMutation }, policy) {
  return function useWrite() {
    const [start, state] = useMutation();
    const [send] = useState(() => createSender(start, policy));
    return [send, { ...state, originalArgs: state.originalArgs?.arg }];
  };
}

/**
 * Declares writes by name. Each takes RTK Query's options for a mutation, and those of `WritePolicy`.
 * Each gets a `useMutation()`, whose `send(arg)` resolves to `{ data }` if the write happened, or else `{ error }`.
 * With the code "outcome_unknown" it may have happened. A second tap on the same thing never resolves.
 */
export const defineWrites = (declarations) =>
  mapValues(inject(declarations, buildWrite), (endpoint, name) => ({
    useMutation: writeHook(endpoint, declarations[name]),
  }));

/** Declares reads that are rate-limited, and so are neither cached nor refreshed unasked. */
export const defineSearches = (declarations) =>
  inject(declarations, (build, declaration) => build.mutation(declaration));
