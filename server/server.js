import pino from 'pino';
import { startSavingUses } from './accounts/sessions.js';
import { buildApp } from './app.js';
import { openContext } from './context.js';
import { startPushDelivery } from './push/delivery.js';
import { startStandingOrderJob } from './standing-orders/job.js';
import { isOutdatedReminder, startOrderReminders } from './workflows/order-reminders.js';
import { startPruning } from './workflows/pruning.js';

export const BACKGROUND_WORK = [
  (context) => startPushDelivery(context, { isOutdated: isOutdatedReminder }),
  startStandingOrderJob,
  startOrderReminders,
  startPruning,
  startSavingUses,
];

/** Migrates, listens and starts the background work. Returns `{ url, app, context, stop }`. */
export async function startServer({
  settings,
  clock,
  webDir,
  pushNetwork,
  log = pino(),
  backgroundWork = BACKGROUND_WORK,
}) {
  const context = await openContext({ settings, clock, log, pushNetwork });
  const stops = [context.close];
  async function stop() {
    while (stops.length > 0) await stops.pop()();
  }

  try {
    stops.push(await context.followOtherProcesses());
    const app = await buildApp(context, { webDir });
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    for (const start of backgroundWork) stops.push(start(context));
    stops.push(() => app.close());
    return { url, app, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
