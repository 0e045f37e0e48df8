/** What `count(thing)` adds up to over these things. */
export const sumOf = (things, count) => things.reduce((sum, thing) => sum + count(thing), 0);
