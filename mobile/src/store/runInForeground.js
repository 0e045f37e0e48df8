import { addListener } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { setBackgroundWork } from '@/services/backgroundWork';
import { askForLastingStorage } from '@/services/storage/lastingStorage';
import { watchOtherTabs } from '@/services/otherTabs';
import { isQueueKey } from '@/services/storage/queueStorage';
import { watchSignal } from '@/services/signal';
import { api } from './api/base';
import { probeServer } from './server/callServer';
import { msUntilNextMinute, selectClockOffset, tick } from './server/clock';
import { selectIsOffline, selectIsOnline, serverSilent } from './server/reachability';
import { keepLive, refreshEverything } from './live/keepLive';
import { isDue } from './queue/entries';
import { resumeQueue, sendQueue } from './queue/sender';
import { selectQueue } from './queue/slice';
import { loadQueue } from './queue/stored';
import { scheduleUnsentWarnings } from './queue/warnings';
import { endLeftSessions, restoreSession } from './account';
import { SESSION_SECRET, selectSession, selectToken, selectUid } from './session/slice';

const selectLiveToken = (state) => selectUid(state) && selectToken(state);
const selectIsAnyWaiting = (state) => selectQueue(state).some(isDue);

// iOS is "inactive" under a permission dialog or the notification shade, where the app is still in view.
const isHidden = () => AppState.currentState === 'background';

/** Ties a ready store to the device: its signal, clock, other tabs and visibility. Returns a way to stop. */
export function runInForeground({ store: { dispatch, getState }, persistor }) {
  let stopLive;
  let minuteTimer;
  let wasHidden = isHidden();

  const onChange = (select, effect) =>
    dispatch(
      addListener({
        predicate: (_, state, before) => select(state) !== select(before),
        effect: (_, { getOriginalState }) => effect(select(getState()), getOriginalState()),
      }),
    );

  function keepTime() {
    clearTimeout(minuteTimer);
    minuteTimer = setTimeout(keepTime, msUntilNextMinute(getState()));
    dispatch(tick());
  }

  // A hidden app holds no stream: browsers allow few connections, and phones cut them anyway.
  function restartLive() {
    stopLive?.();
    const token = selectLiveToken(getState());
    stopLive = token && !isHidden() ? dispatch(keepLive(token)) : undefined;
  }

  function onSignal(present) {
    dispatch(present ? probeServer() : serverSilent());
    if (present) dispatch(sendQueue());
    else restartLive();
  }

  function onVisibility() {
    keepTime();
    if (isHidden() !== wasHidden) restartLive();
    wasHidden = isHidden();
    dispatch(sendQueue());
    persistor.flush();
  }

  function onOnline(before) {
    // A resting lane stays so: the server may answer reads and still fail every write.
    dispatch(resumeQueue());
    endLeftSessions();
    if (!selectIsOffline(before)) return;
    dispatch(refreshEverything());
    restartLive();
  }

  function onAccount() {
    dispatch(api.util.resetApiState());
    persistor.flush();
  }

  function onWaiting(waiting) {
    setBackgroundWork(waiting);
    if (!waiting) return;
    askForLastingStorage();
    dispatch(resumeQueue());
  }

  function onOtherTab(key) {
    if (isQueueKey(key)) dispatch(loadQueue());
    else if (key === '' || key.endsWith(SESSION_SECRET)) dispatch(restoreSession());
  }

  // An expired session keeps its queue on disk, so its warnings stay set.
  const onQueue = () => selectSession(getState()).expired || dispatch(scheduleUnsentWarnings());

  const visibility = AppState.addEventListener('change', onVisibility);
  const stops = [
    watchSignal(onSignal),
    watchOtherTabs(onOtherTab),
    onChange(selectClockOffset, keepTime),
    onChange(selectUid, onAccount),
    onChange(selectLiveToken, restartLive),
    onChange(selectIsOnline, (online, before) => online && onOnline(before)),
    onChange(selectIsAnyWaiting, onWaiting),
    onChange(selectQueue, onQueue),
  ];
  keepTime();
  restartLive();
  onWaiting(selectIsAnyWaiting(getState()));
  if (selectUid(getState())) onQueue();

  return () => {
    for (const stop of stops) stop();
    visibility.remove();
    stopLive?.();
    clearTimeout(minuteTimer);
  };
}
