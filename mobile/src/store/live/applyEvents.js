import { createAction } from '@reduxjs/toolkit';
import { api } from '../api/base';
import { ordersChanged } from '../cache/changes';

export const noticeArrived = createAction('live/noticeArrived');

const GATHER_MS = 30;
// A busy stream must not keep lists refetching without end.
const REST_MS = 500;

/** The tags that each event makes stale. */
const STALE_AFTER = {
  order: ['OrderViews'],
  orders: ['Orders', 'OrderViews'],
  connection: ['Connections', 'Items', 'Holidays'],
  partner: ['Connections', 'Orders', 'OrderViews', 'StandingOrders', 'Notices'],
  item: ['Items'],
  'standing-order': ['StandingOrders'],
  holiday: ['Holidays'],
  rounds: ['Rounds'],
  reminders: ['Reminders'],
  calendar: ['Calendar'],
  profile: ['Me'],
  notice: [],
  notices: ['Notices'],
};

export const EVENT_NAMES = Object.keys(STALE_AFTER);

/** Applies the stream's events to the store in batches. Returns `{ apply, stop }`. */
export function createEventApplier(dispatch) {
  let orders = [];
  let staleTags = new Set();
  let notice = null;
  let timer = null;

  function flush() {
    const idle = orders.length === 0 && staleTags.size === 0 && !notice;
    timer = idle ? null : setTimeout(flush, REST_MS);
    if (orders.length > 0) dispatch(ordersChanged(orders));
    if (staleTags.size > 0) dispatch(api.util.invalidateTags([...staleTags]));
    if (notice) dispatch(noticeArrived(notice));
    [orders, staleTags, notice] = [[], new Set(), null];
  }

  function apply(name, data) {
    for (const tag of STALE_AFTER[name]) staleTags.add(tag);
    if (name === 'order') orders.push(data);
    if (name === 'notice') {
      if (data.stored) staleTags.add('Notices');
      if (!notice || notice.quiet || !data.quiet) notice = data;
    }
    timer ??= setTimeout(flush, GATHER_MS);
  }

  return { apply, stop: () => clearTimeout(timer) };
}
