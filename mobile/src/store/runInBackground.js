import { sendQueue } from './queue/sender';
import { scheduleUnsentWarnings } from './queue/warnings';
import { selectUid } from './session/slice';

/** One try at the queue, for when the system wakes the app without showing it. */
export async function runInBackground({ store, ready }) {
  await ready;
  // The warnings of a session that has ended must stay set.
  if (!selectUid(store.getState())) return;
  await store.dispatch(sendQueue());
  await store.dispatch(scheduleUnsentWarnings());
}
