import { compareNames } from '@rules/sorting';

/** Chooses the shops that are on no round. A name is trimmed, so none can be this. */
export const NO_ROUND = ' none';

export const isNamed = (round) => Boolean(round) && round !== NO_ROUND;

export const roundLabel = (round) => (round === NO_ROUND ? 'No round' : round);

export const placeLabel = ({ round, stop }) => (stop === null ? round : `${round}, stop ${stop}`);

/**
 * A distributor's rounds. Its functions take anything with a `retailerUid`.
 * @typedef {object} RoundBook
 * @property {import('@/store/api/rounds').Stop[]} stops
 * @property {string[]} names
 * @property {string} key The same for as long as every shop keeps its place.
 * @property {Function} placeOf The shop's Stop, if it has one.
 * @property {Function} known A chosen round, or undefined once it is gone.
 * @property {Function} on Those of a list that are on a chosen round, or all of them without one.
 * @property {Function} byStop Compares two shops of one round. Those without a number come last.
 */

/** @returns {RoundBook} */
export function roundBookOf(allStops) {
  // A shop that has left keeps its place for its last orders, but does not keep a round alive.
  const names = new Set(allStops.filter(({ status }) => status === 'accepted').map(({ round }) => round));
  const stops = allStops.filter(({ round }) => names.has(round));
  const byShop = new Map(stops.map((stop) => [stop.retailerUid, stop]));
  const placeOf = ({ retailerUid }) => byShop.get(retailerUid);
  const numberOf = (thing) => placeOf(thing)?.stop ?? Number.MAX_SAFE_INTEGER;
  return {
    stops,
    names: [...names].sort(compareNames),
    key: stops
      .map(({ id, round, stop }) => `${id} ${stop} ${round}`)
      .sort()
      .join(),
    placeOf,
    known: (round) => (names.has(round) || (round === NO_ROUND && names.size > 0) ? round : undefined),
    on: (round, things) =>
      round ? things.filter((thing) => (placeOf(thing)?.round ?? NO_ROUND) === round) : things,
    byStop: (a, b) => numberOf(a) - numberOf(b),
  };
}
