import { sendQueue } from './queue/sender';
import { scheduleUnsentWarnings } from './queue/warnings';

/** One try at the queue, for when the system wakes the app without showing it. */
export async function runInBackground({ store, ready }) {
  await ready;
  await store.dispatch(sendQueue());
  await store.dispatch(scheduleUnsentWarnings());
}
