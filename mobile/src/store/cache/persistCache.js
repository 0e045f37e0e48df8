import { readAnswers, writeAnswers } from '@/services/storage/cacheStorage';
import { selectUid } from '../session/slice';
import { answersLoaded, isSubscribedTo, isVital, selectAnswers } from './slice';

const WRITE_EVERY_MS = 500;

/** Answers by key in the order in which they get room on disk: the vital, those on screen, the latest used. */
function byImportance(state) {
  const latestFirst = Object.entries(selectAnswers(state)).reverse();
  const onScreen = latestFirst.filter(([, answer]) => isSubscribedTo(state, answer));
  const vital = latestFirst.filter(([, answer]) => isVital(answer));
  return new Map([...vital, ...onScreen, ...latestFirst]);
}

/** Keeps the cache on disk. `start` reads it for the signed-in account; `flush` and `pause` are as redux-persist's. */
export function persistCache({ dispatch, getState, subscribe }) {
  let isRunning = false;
  let timer = null;
  let writing = Promise.resolve();
  let lastSeen;

  function write() {
    if (isRunning) return writeAnswers(selectUid(getState()), byImportance(getState()));
  }

  function flush() {
    clearTimeout(timer);
    timer = null;
    // What could not be stored is fetched again.
    writing = writing.then(write).catch(console.warn);
    return writing;
  }

  function writeSoonIfChanged() {
    if (!isRunning || selectAnswers(getState()) === lastSeen) return;
    lastSeen = selectAnswers(getState());
    timer ??= setTimeout(flush, WRITE_EVERY_MS);
  }

  async function start() {
    const uid = selectUid(getState());
    const answers = await readAnswers(uid).catch(console.warn);
    if (answers && uid === selectUid(getState())) dispatch(answersLoaded(answers));
    isRunning = true;
    subscribe(writeSoonIfChanged);
    writeSoonIfChanged();
  }

  function pause() {
    isRunning = false;
    clearTimeout(timer);
  }

  return { start, flush, pause };
}
