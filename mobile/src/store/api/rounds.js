import { createAction } from '@reduxjs/toolkit';
import { whenAnswered, wholeList } from './base';
import { defineQueries, defineWrites } from './define';

/**
 * A shop's place on a round. `id` and `status` are its connection's.
 * @typedef {{ id: string, retailerUid: string, status: string, round: ?string, stop: ?number }} Stop
 */

const stopsSaved = createAction('cache/stopsSaved');

function withSaved(stops, saved) {
  const ids = new Set(saved.map(({ id }) => id));
  return [...stops.filter(({ id }) => !ids.has(id)), ...saved.filter(({ round }) => round !== null)];
}

export const roundQueries = defineQueries({
  stops: {
    queryFn: wholeList(() => ({ path: '/rounds' })),
    providesTags: ['Rounds', 'Connections'],
    patches: { [stopsSaved.type]: withSaved },
  },
});

const writes = defineWrites({
  saveStops: {
    query: (stops) => ({
      method: 'PUT',
      path: '/rounds',
      body: { connections: stops.map(({ id, round, stop }) => ({ id, round, stop })) },
    }),
    onQueryStarted: whenAnswered((_, stops) => stopsSaved(stops)),
    // A refusal means that a shop has gone, so the shops are fetched again too.
    invalidatesTags: (_, error) => [error ? 'Connections' : 'Rounds'],
  },
});

export const useStops = roundQueries.stops.useAnswer;
export const useSaveStops = writes.saveStops.useMutation;
