// Makes a write as a screen does. A report is what the person is told: "done", "unsure", or why it failed.
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { discard, submit } from '@/store/queue/actions';
import { isDue } from '@/store/queue/entries';
import { sendQueue } from '@/store/queue/sender';
import { selectQueue } from '@/store/queue/slice';

/**
 * @typedef {object} WriteCase
 * @property {object} [by] Who is signed in.
 * @property {any} [arg] What a declared write is sent with.
 * @property {object} [answer] What its data must hold, where that too tells of success.
 * @property {object} [draft] What is queued.
 * @property {boolean} [takesBack] The draft has been sent, and the write is its Undo.
 * @property {() => Promise<number>} [effects] How many times it has happened. Only a sign-in leaves none to count.
 */

export function declaredWrite({ store }, { arg, answer }, { useMutation, harmless }) {
  // A real server's answers come when they will, never inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const [send] = renderHook(useMutation, { wrapper }).result.current;

  async function tap() {
    const { data, error } = await send(arg);
    if (answer && !error) expect(data).toMatchObject(answer);
    if (!error) return 'done';
    return error.code === 'outcome_unknown' || (harmless && error.temporary) ? 'unsure' : error.message;
  }

  async function tapTwice() {
    const reports = [];
    const [first] = [tap(), tap()].map(async (report) => reports.push(await report));
    await first;
    return reports;
  }
  return { tap, retry: tap, tapTwice };
}

const QUEUE_REPORTS = { sent: 'done', discarded: 'done', waiting: 'unsure' };

function queueTaps({ dispatch, getState }, action) {
  async function tap() {
    const { state, error } = await dispatch(action());
    return QUEUE_REPORTS[state] ?? error?.message ?? state;
  }

  async function retry() {
    await dispatch(sendQueue());
    const [left] = selectQueue(getState());
    if (!left) return 'done';
    return isDue(left) ? 'unsure' : (left.refusal?.message ?? left.state);
  }

  // One of the two is only told that the other is on its way.
  const tapTwice = async () =>
    (await Promise.all([tap(), tap()])).filter((report) => !['duplicate', 'unsure'].includes(report));
  return { tap, retry, goOnAlone: retry, tapTwice };
}

export async function queuedWrite(app, { draft, takesBack }) {
  if (!takesBack) return queueTaps(app, () => submit(draft));
  const { entryId } = await app.dispatch(submit(draft));
  await app.dispatch(sendQueue());
  return queueTaps(app, () => discard(entryId, draft.kind));
}
