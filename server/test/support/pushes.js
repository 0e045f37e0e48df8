import { setTimeout as sleep } from 'node:timers/promises';
import { dispatchNewPushes } from '../../push/outbox.js';

const PATIENCE_MS = 30_000;

/** Waits until `check()` gives something truthy, and returns that. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`This never held: ${check}`);
    await sleep(20);
  }
}

/** Every push that the local version has sent to this person, once the outbox is empty. */
export async function pushesTo({ context }, { uid }) {
  while (await dispatchNewPushes(context));
  return context.push.sent.filter((push) => push.uid === uid);
}
