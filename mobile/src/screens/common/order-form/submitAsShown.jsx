import { totalOf } from '@rules/order-lines';
import { listOf } from '@rules/text';
import { money } from '@/services/deviceFormat';
import { discard, submit } from '@/store/queue/actions';
import { newOrderEntry } from '@/store/queue/entries';
import { LineList } from '../quantities/LineList';

/** What could be ordered in place of what the server refused, with the question to ask about it. */
function alternativeTo({ lines, total, currency }, error) {
  const choicesAt = (amount) => [{ label: `Order for ${money(amount, currency)}` }];
  if (error.code === 'total_changed') {
    const question = {
      title: 'The total has changed',
      message: `You saw ${money(total, currency)}. It now comes to ${money(error.total, currency)}. Nothing has been sent yet.`,
      content: <LineList lines={lines} />,
      choices: choicesAt(error.total),
    };
    return { lines, total: error.total, question };
  }
  if (error.code !== 'item_unavailable') return null;

  const gone = lines.filter(({ itemId }) => error.itemIds.includes(itemId));
  const rest = lines.filter((line) => !gone.includes(line));
  if (gone.length === 0 || rest.length === 0) return null;
  const question = {
    title: 'Order the rest?',
    message: `No longer available: ${listOf(gone.map(({ name }) => name))}. Nothing has been sent yet.`,
    content: <LineList lines={rest} />,
    choices: choicesAt(total - totalOf(gone)),
  };
  return { lines: rest, total: total - totalOf(gone), question };
}

/**
 * Submits what a person was `shown`, `{ lines, total, currency }`, and asks before ordering anything else.
 * `entryOf(lines)` makes the queue's draft. Resolves to the queue's outcome, with `declined` when the answer was no.
 */
export const submitAsShown = (shown, entryOf, confirm, replaces) => async (dispatch) => {
  const outcome = await dispatch(submit(entryOf(shown.lines), { replaces, expectedTotal: shown.total }));
  const alternative = outcome.state === 'refused' && alternativeTo(shown, outcome.error);
  if (!alternative) return outcome;

  const { question, ...terms } = alternative;
  if (!(await confirm(question))) return { ...outcome, declined: true };
  return dispatch(submitAsShown({ ...shown, ...terms }, entryOf, confirm, outcome.entryId));
};

/** As `submitAsShown`, for a one-tap offer. `party` is as in a Draft. */
export const submitOffer = (offer, party, confirm) => async (dispatch) => {
  const shown = { lines: offer.lines, total: offer.total, currency: party.currency };
  const entryOf = (lines) => newOrderEntry({ ...offer, ...party, lines });
  const outcome = await dispatch(submitAsShown(shown, entryOf, confirm));
  // Nothing was typed, and the offer comes back on today's terms.
  if (outcome.declined) await dispatch(discard(outcome.entryId));
  return outcome;
};
