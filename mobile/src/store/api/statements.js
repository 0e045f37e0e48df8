import { callServer } from '../server/callServer';
import { defineQueries } from './define';

// A large dairy's year takes a while to add up, and its month's spreadsheet runs to megabytes.
const ADDING_UP_MS = 60_000;
const DOWNLOAD_MS = 300_000;

const queries = defineQueries({
  // It has no tags, since it is too dear to fetch for each order. Its screen follows orders at its own pace.
  statement: {
    query: (filters) => ({ path: '/statement', params: filters, timeLimitMs: ADDING_UP_MS }),
    keep: 4,
  },
});

export const useStatement = queries.statement.useAnswer;

/** Resolves to the CSV's bytes as `{ data }`, or to `{ error }`. */
export const fetchStatementCsv = (filters) =>
  callServer({ path: '/statement.csv', params: filters, isFile: true, timeLimitMs: DOWNLOAD_MS });
