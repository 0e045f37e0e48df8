import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { roundQueries, useStops } from '@/store/api/rounds';
import { roundBookOf } from './roundBook';

const selectBook = createSelector([(state) => roundQueries.stops.selectAnswer(state)], (stops) =>
  roundBookOf(stops ?? []),
);

/**
 * Gives `{ book, round, query }`: the RoundBook, which is empty until its `query` has answered, and the round
 * that was `asked` for, unless it has been renamed or cleared since.
 */
export function useRounds(asked) {
  const query = useStops();
  const book = useSelector(selectBook);
  return { book, query, round: query.data ? book.known(asked) : asked };
}
