import { openEventStream } from '@/services/eventStream';
import { ALL_TAGS, api } from '../api/base';
import { probeServer } from '../server/callServer';
import { noteClockOffset } from '../server/clock';
import { selectIsOffline, serverAnswered } from '../server/reachability';
import { EVENT_NAMES, createEventApplier } from './applyEvents';

const POLL_MS = 5000;
const FIRST_RECONNECT_MS = 1000;
const LONGEST_RECONNECT_MS = 30_000;

export const refreshEverything = () => api.util.invalidateTags(ALL_TAGS);

/** Keeps the screens live for a session: by its stream, and by polling whenever that is down. Returns a way to stop. */
export const keepLive = (token) => (dispatch, getState) => {
  const events = createEventApplier(dispatch);
  let streaming = false;
  let failures = 0;
  let reconnectTimer;
  let closeStream;

  function onEvent(name, data) {
    if (name !== 'ping') return events.apply(name, data);
    dispatch(noteClockOffset(new Date(data.now) - Date.now()));
    dispatch(serverAnswered());
    // No event tells of what changed while the stream was down.
    if (!streaming) dispatch(refreshEverything());
    streaming = true;
    failures = 0;
  }

  function onEnd() {
    streaming = false;
    const wait = Math.min(FIRST_RECONNECT_MS * 2 ** failures, LONGEST_RECONNECT_MS);
    failures += 1;
    reconnectTimer = setTimeout(connect, wait * (0.5 + Math.random()));
    poll();
  }

  function connect() {
    closeStream = openEventStream(token, { names: ['ping', ...EVENT_NAMES], onEvent, onEnd });
  }

  function poll() {
    if (selectIsOffline(getState())) dispatch(probeServer());
    else if (!streaming) dispatch(refreshEverything());
  }

  connect();
  const pollTimer = setInterval(poll, POLL_MS);
  return () => {
    closeStream();
    events.stop();
    clearTimeout(reconnectTimer);
    clearInterval(pollTimer);
  };
};
