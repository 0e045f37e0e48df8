/** True under `npm run test:long`. `npm test` runs a short form of each long repetition. */
export const IS_LONG_RUN = Boolean(process.env.LONG_TESTS);
