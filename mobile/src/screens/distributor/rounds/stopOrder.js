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
 * What a round's form answers for: the `names` and the connection `ids` that it opened with, or has sent since.
 * A save whose reply was lost may have put those shops under any of those names.
 * @typedef {{ names: string[], ids: string[] }} Own
 */

/** Those of the shops that a form opened with which another phone has since taken off its round. */
export function takenElsewhere(book, own, openedWith) {
  const staying = new Set(book.stops.filter(({ round }) => own.names.includes(round)).map(({ id }) => id));
  // A round that was renamed or cleared has lost them all, and saving brings it back.
  return staying.size > 0 ? openedWith.filter((id) => !staying.has(id)) : [];
}

/**
 * The Stops that save a form's round under `name`, with those `connections` in order. A shop that the form never
 * had, as one that has left or was added on another phone, follows them, so that no two share a number.
 */
export function stopsToSave({ book, own, name, connections }) {
  const chosen = new Set(connections.map(({ id }) => id));
  const had = new Set(own.ids);
  const others = book.stops.filter(({ id, round }) => own.names.includes(round) && !chosen.has(id));
  const isUnticked = ({ id, status }) => had.has(id) && status === 'accepted';
  const kept = [...connections, ...others.filter((stop) => !isUnticked(stop)).sort(book.byStop)];
  return [
    ...kept.map(({ id, retailerUid, status }, index) => ({
      id,
      retailerUid,
      status,
      round: name,
      stop: index + 1,
    })),
    ...others.filter(isUnticked).map(offRound),
  ];
}

export const offRound = (stop) => ({ ...stop, round: null, stop: null });
