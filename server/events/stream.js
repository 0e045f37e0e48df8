const HEARTBEAT_MS = 15_000;
const SESSION_CHECK_MS = 60_000;
// A reader this far behind is cut off. It refetches when it reconnects, so it loses nothing.
export const MOST_UNREAD_BYTES = 1024 * 1024;

const HEADERS = { 'content-type': 'text/event-stream; charset=utf-8', 'x-accel-buffering': 'no' };

const frames = new WeakMap();

/** An event as it goes over the wire, written out once however many streams carry it. */
function frameOf(event) {
  if (!frames.has(event)) frames.set(event, `event: ${event.name}\ndata: ${JSON.stringify(event.data)}\n\n`);
  return frames.get(event);
}

/** Sends an account's events on `response` for as long as `isSignedIn()` holds and none can be missed. */
export function openStream({ events, clock }, { uid, isSignedIn, response, headers }) {
  let checksRunning = 0;
  let held = '';

  function write(frame) {
    if (response.writableLength + held.length > MOST_UNREAD_BYTES) response.destroy();
    else if (checksRunning > 0) held += frame;
    else if (!response.writableEnded) response.write(frame);
  }

  // Events are held during the check, so that a phone gets none from after its sign-out.
  async function checkSession() {
    checksRunning += 1;
    if (!(await isSignedIn().catch(() => false))) return response.end();
    checksRunning -= 1;
    const frame = held;
    held = '';
    if (frame) write(frame);
  }

  const ping = () => write(frameOf({ name: 'ping', data: { now: new Date(clock.now()).toISOString() } }));
  const timers = [setInterval(ping, HEARTBEAT_MS), setInterval(checkSession, SESSION_CHECK_MS)];
  const subscriptions = [
    events.subscribe(uid, (event) =>
      event.name === 'sessions-ended' ? checkSession() : write(frameOf(event)),
    ),
    events.onInterrupt(() => response.end()),
  ];
  response.once('close', () => {
    timers.forEach(clearInterval);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  });

  response.writeHead(200, { ...headers, ...HEADERS });
  ping();
  // The session may have ended since the request was let in.
  checkSession();
}
