import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { dateLabel } from '@rules/dates';
import { isCountedOrder } from '@rules/order-status';
import { isTaken, previewChange } from '@rules/planning/schedule-follow';
import { resumeSentence, staysAsItIs, statusObstacle } from '@rules/planning/schedule-words';
import { isSlotOpen } from '@rules/slots';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpen } from '@/hooks/useOpen';
import { fetchOrder } from '@/store/api/orders';
import { useChangeStandingOrder, useDeleteStandingOrder } from '@/store/api/standingOrders';
import { showOutcome, useExplainRefusal } from './outcome';
import {
  HOLIDAY,
  askBeforeDelete,
  askBeforeEdit,
  askBeforeFinalSkip,
  askBeforePause,
  followFromTomorrow,
} from './questions';

const NEEDS_CONNECTION = 'You are offline. Changing a standing order needs a connection.';

/**
 * What its keeper can do to a standing order. Each action is one request. It asks about orders already made, says
 * how it went, and resolves to false unless it is saved. `busy` names the one in progress.
 */
export function useStandingActions({ standingOrder, inputs }) {
  const [busy, setBusy] = useState(null);
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const open = useOpen();
  const explain = useExplainRefusal();
  const isOffline = useIsOffline();
  const [change] = useChangeStandingOrder();
  const [remove] = useDeleteStandingOrder();
  const { id } = standingOrder;

  /** Resolves to the answer to `question`, which joins the request's body, or to false when nothing was saved. */
  async function perform({ name, send = change, body, question, done }) {
    if (isOffline) {
      showToast({ kind: 'error', text: NEEDS_CONNECTION });
      return false;
    }
    const answer = question ? await confirm(question) : {};
    if (answer === HOLIDAY) open('Holiday');
    if (!answer || answer === HOLIDAY) return false;

    setBusy(name);
    const { data, error } = await send({ id, ...body, ...answer });
    setBusy(null);
    if (error) {
      await explain(error);
      return false;
    }
    showOutcome(typeof done === 'function' ? done(data) : done, data?.warnings);
    return answer;
  }

  const setDay = (day, done, question) => perform({ name: day.date, body: { day }, done, question });

  function skip({ date, slot, order }) {
    const isFinal = order && !isSlotOpen(inputs.calendar, date, slot);
    const done = order
      ? `${dateLabel(date)} is skipped, and its order is cancelled`
      : `${dateLabel(date)} is skipped`;
    return setDay({ date, skip: true }, done, isFinal && askBeforeFinalSkip(date));
  }

  function edit(fields, done = 'Standing order saved') {
    const question = askBeforeEdit(standingOrder, fields, inputs);
    const body = question ? fields : { ...fields, ...followFromTomorrow(inputs) };
    return perform({ name: 'edit', body, question, done });
  }

  function pause(resumeOn = null) {
    const body = { paused: true, resumeOn };
    const question = askBeforePause(standingOrder, body, inputs);
    return perform({ name: 'pause', body, question, done: (saved) => resumeSentence(saved, inputs) });
  }

  // A deletion is answered with nothing, and an order may have been confirmed just before it.
  async function warnIfStillComing(answer) {
    const { steps } = previewChange(standingOrder, { deletes: true, ...answer }, inputs);
    const orders = await Promise.all(
      steps.filter(isTaken).map(({ order }) => dispatch(fetchOrder(order.id))),
    );
    const staying = orders.filter((order) => order && isCountedOrder(order));
    if (staying.length > 0)
      showOutcome(
        null,
        staying.map((order) => staysAsItIs(order, statusObstacle(order))),
      );
  }

  async function deleteIt() {
    const question = askBeforeDelete(standingOrder, inputs);
    const answer = await perform({ name: 'delete', send: remove, question, done: 'Standing order deleted' });
    if (answer) warnIfStillComing(answer);
    return answer;
  }

  return {
    busy,
    skip,
    edit,
    pause,
    remove: deleteIt,
    undoSkip: (date) => setDay({ date, skip: false }, `${dateLabel(date)} is back on`),
    changeDay: (date, lines) => setDay({ date, lines }, `${dateLabel(date)} is changed`),
    orderDay: (date, lines) => setDay({ date, lines }, `${dateLabel(date)} is back on`),
    undoChange: (date) => setDay({ date, lines: null }, `${dateLabel(date)} is back to the usual quantities`),
    resume: () => perform({ name: 'pause', body: { paused: false }, done: 'Standing order is on again' }),
    join: (other) =>
      perform({ name: 'join', body: { joins: other.id }, done: 'They are one standing order now' }),
  };
}
