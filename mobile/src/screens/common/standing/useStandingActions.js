import { useState } from 'react';
import { dateLabel } from '@rules/dates';
import { pricedOn } from '@rules/schedule';
import { dayOf, isSlotOpen } from '@rules/slots';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useQueueActions } from '@/hooks/useQueue';
import { useOpen } from '@/hooks/useOpen';
import { useMoveOrder } from '@/store/api/orders';
import { useChangeStandingOrder, useDeleteStandingOrder } from '@/store/api/standingOrders';
import { orderEditEntry } from '@/store/queue/entries';
import { datesOf, outdatedOrders, questionAbout } from './madeOrders';

const NEEDS_CONNECTION = 'You are offline. Changing a standing order needs a connection.';
const WARNING_MS = 8000;

const isMove = ({ action }) => action === 'move';

/**
 * What a shop can do to a standing order. Each action asks about orders already made, says how it went,
 * and resolves to true once it is saved. `busy` names the one in progress.
 */
export function useStandingActions({ standingOrder, inputs }) {
  const [busy, setBusy] = useState(null);
  const confirm = useConfirm();
  const open = useOpen();
  const isOffline = useIsOffline();
  const { submit } = useQueueActions();
  const [change] = useChangeStandingOrder();
  const [remove] = useDeleteStandingOrder();
  const [moveOrder] = useMoveOrder();
  const { id } = standingOrder;

  async function updateMadeOrder({ order, action }, after) {
    const date = order.deliveryDate;
    const failed = (why) => `The order for ${dateLabel(date)} stays as it is. ${why}`;
    if (action === 'cancel') {
      const { error } = await moveOrder({ id: order.id, status: 'cancelled', version: order.version });
      return error && failed(error.message);
    }
    const { lines } = pricedOn(after, date, inputs.itemsById);
    if (lines.length === 0) return failed('None of the items is available.');
    const { closesAt } = dayOf(inputs.calendar, date)[order.slot];
    const { state, error } = await submit(orderEditEntry({ ...order, closesAt, lines }));
    if (state === 'duplicate') return failed('Another change to it is waiting to sync.');
    return error && failed(error.message);
  }

  async function explain(error) {
    if (error.code !== 'standing_order_exists') return showToast({ kind: 'error', text: error.message });
    const choices = [{ label: 'Edit that one' }];
    if (await confirm({ title: 'That day is taken', message: `${error.message}.`, choices })) {
      open('StandingOrder', { standingOrderId: error.standingOrderId });
    }
  }

  async function perform({ name, request, after, ask, done }) {
    if (isOffline) {
      showToast({ kind: 'error', text: NEEDS_CONNECTION });
      return false;
    }
    const toFollow = ask ? await confirm(ask) : [];
    if (!toFollow) return false;

    setBusy(name);
    // The server moves orders as it saves, so a lost signal cannot leave a day with none or with two.
    const moves = toFollow.filter(isMove);
    const { data, error } = await request(moves.map(({ order }) => order.deliveryDate));
    const others = error ? [] : toFollow.filter((outdated) => !isMove(outdated));
    const followed = await Promise.all(others.map((outdated) => updateMadeOrder(outdated, after)));
    setBusy(null);
    if (error) {
      await explain(error);
      return false;
    }
    const warning = [...(data?.warnings ?? []), ...followed].filter(Boolean).join(' ');
    const text = moves.length > 0 ? `${done}. ${datesOf(moves)} moved to the ${after.slot}` : done;
    showToast(warning ? { kind: 'info', text: warning, duration: WARNING_MS } : { text });
    return true;
  }

  function amend(name, verb, fields, done) {
    const after = { ...standingOrder, ...fields };
    const outdated = outdatedOrders(standingOrder, after, inputs);
    const ask = outdated.length > 0 && {
      title: `${verb} this standing order?`,
      ...questionAbout(outdated, verb, inputs.calendar.today),
    };
    return perform({ name, request: (moveDates) => change({ id, ...fields, moveDates }), after, ask, done });
  }

  const setDay = (day, done, ask) =>
    perform({
      name: day.date,
      request: () => change({ id, day }),
      ask,
      done: `${dateLabel(day.date)} ${done}`,
    });

  function skip({ date, slot, order }) {
    const isFinal = order && !isSlotOpen(inputs.calendar, date, slot);
    const ask = isFinal && {
      title: `Skip ${dateLabel(date)}?`,
      message: 'Ordering has closed for that day, so you cannot undo this.',
      choices: [{ label: 'Skip and cancel the order', value: [], variant: 'danger' }],
    };
    return setDay({ date, skip: true }, order ? 'is skipped, and its order is cancelled' : 'is skipped', ask);
  }

  function deleteIt() {
    const outdated = outdatedOrders(standingOrder, null, inputs);
    const { message, choices } = questionAbout(outdated, 'Delete', inputs.calendar.today);
    const ask = {
      title: 'Delete this standing order?',
      message: `It will make no more orders. ${message}`,
      choices: choices.map((choice, place) => ({ ...choice, variant: place ? 'dangerOutline' : 'danger' })),
    };
    return perform({ name: 'delete', request: () => remove(id), ask, done: 'Standing order deleted' });
  }

  return {
    busy,
    skip,
    remove: deleteIt,
    undoSkip: (date) => setDay({ date, skip: false }, 'is back on'),
    changeDay: (date, lines) => setDay({ date, lines }, 'is changed'),
    undoChange: (date) => setDay({ date, lines: null }, 'is back to the usual quantities'),
    edit: (fields) => amend('edit', 'Save', fields, 'Standing order saved'),
    pause: (resumeOn = null) =>
      amend(
        'pause',
        'Pause',
        { paused: true, resumeOn },
        resumeOn ? `Starts again on ${dateLabel(resumeOn)}` : 'Paused until you switch it on',
      ),
    resume: () =>
      perform({
        name: 'pause',
        request: () => change({ id, paused: false }),
        done: 'Standing order is on again',
      }),
  };
}
