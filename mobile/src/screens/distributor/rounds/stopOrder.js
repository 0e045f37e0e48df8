// The order of a round's stops while it is being edited, as a list of connection ids.
import { LIMITS } from '@rules/limits';
import { readQuantity } from '@rules/order-lines';

/** Reads a typed stop number: `{ value }`, which is 0 when nothing is typed, or `{ problem }`. */
export const readStopNumber = (text) => readQuantity(text, LIMITS.stop);

/** The ids with each that has a number `typed` put at that stop. The others close up around them. */
export function renumbered(ids, typed) {
  const numberOf = (id) => readStopNumber(typed[id] ?? '').value;
  const moved = ids.filter(numberOf).sort((a, b) => numberOf(a) - numberOf(b));
  const order = ids.filter((id) => !numberOf(id));
  let place = -1;
  for (const id of moved) {
    place = Math.max(place + 1, numberOf(id) - 1);
    order.splice(place, 0, id);
  }
  return order;
}

/**
 * The Stops that save the round `before` under `name`, with those `connections` in order. A shop that the form
 * never had, as one that has left or was added on another phone, only follows the name.
 */
export function stopsToSave({ book, before, openedWith, name, connections }) {
  const chosen = new Set(connections.map(({ id }) => id));
  const hadBefore = new Set(openedWith);
  const others = book.stops.filter(({ id, round }) => round === before && !chosen.has(id));
  return [
    ...connections.map(({ id, retailerUid, status }, index) => ({
      id,
      retailerUid,
      status,
      round: name,
      stop: index + 1,
    })),
    ...others.map((stop) => (hadBefore.has(stop.id) ? offRound(stop) : { ...stop, round: name })),
  ];
}

export const offRound = (stop) => ({ ...stop, round: null, stop: null });
