// Web Push. The device token is the browser's subscription, and public/push-worker.js shows what arrives.
import { canTakePushes, noteSubscribing, watchAlertObstacle } from '../alertPermission';
import { createLocalPushGateway } from './localPushGateway';
import { onPushLink } from './pushLinks';

let lastStep = Promise.resolve();

/** One step at a time, so that an account's leaving cannot undo the next one's subscription. */
function withWorker(step) {
  const result = lastStep.then(async () => step(await navigator.serviceWorker.ready));
  lastStep = result.catch(() => {});
  return result;
}

const bytesOf = (base64url) =>
  Uint8Array.from(atob(base64url.replace(/-/g, '+').replace(/_/g, '/')), (letter) => letter.charCodeAt(0));

async function subscribe({ pushManager }, key) {
  const applicationServerKey = bytesOf(key);
  const earlier = await pushManager.getSubscription();
  // The server has other keys after it is restored from a backup older than they are.
  if (
    earlier &&
    String(new Uint8Array(earlier.options.applicationServerKey)) !== String(applicationServerKey)
  ) {
    await earlier.unsubscribe();
  }
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
}

const unsubscribe = async ({ pushManager }) => (await pushManager.getSubscription())?.unsubscribe();

async function emptyTray(worker) {
  for (const notification of await worker.getNotifications()) notification.close();
}

function onOpen(handler) {
  const read = ({ data }) => data?.type === 'push-tapped' && handler(data);
  navigator.serviceWorker.addEventListener('message', read);
  const stopLinks = onPushLink(handler);
  return () => {
    navigator.serviceWorker.removeEventListener('message', read);
    stopLinks();
  };
}

const quietly = (step) => void withWorker(step).catch(console.warn);

const leave = (worker) => Promise.all([unsubscribe(worker), emptyTray(worker)]);

/** Unsubscribing holds even if the server never hears of the sign-out. */
function forget() {
  // At once, since a step may be waiting on a dead signal, and again after whatever that step does.
  navigator.serviceWorker.ready.then(leave).catch(console.warn);
  quietly(leave);
}

function createWebPushGateway(call) {
  async function dataOf(request) {
    const { data, error } = await call(request);
    if (error) throw new Error(error.message);
    return data;
  }

  function onDeviceToken(handler) {
    let isStopped = false;
    async function offerToken(worker) {
      const { webPushKey } = await dataOf({ path: '/auth/options' });
      if (isStopped) return;
      const subscription = await subscribe(worker, webPushKey);
      if (!isStopped) await handler(JSON.stringify(subscription));
    }

    // An earlier failure is no reason not to try now.
    noteSubscribing({ failed: false });
    const stopWatching = watchAlertObstacle((obstacle) => {
      if (obstacle) return;
      withWorker(offerToken).catch(() => isStopped || noteSubscribing({ failed: true }));
    });
    return () => {
      isStopped = true;
      stopWatching();
    };
  }

  return {
    onDeviceToken,
    register: (token, reminderLead) =>
      dataOf({ method: 'PUT', path: '/devices', body: { platform: 'web', token, reminderLead } }),
    unregister: () =>
      quietly(async (worker) => (await unsubscribe(worker)) && call({ method: 'DELETE', path: '/devices' })),
    clear: () => quietly(emptyTray),
    forget,
    onOpen,
  };
}

/** The browser's PushGateway, as pushGateway.js describes it. `register` also takes the lead of the order reminder. */
export const createPushGateway = (call) =>
  canTakePushes() ? createWebPushGateway(call) : createLocalPushGateway();
