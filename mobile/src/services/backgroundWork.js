import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'send-queue';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Must be called as the bundle loads: the system may start the app for this task alone. */
export function defineBackgroundWork(work) {
  TaskManager.defineTask(TASK, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

const change = (wanted) =>
  wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);

let lastChange = Promise.resolve();

/** Asks the system to run that work from time to time, or to stop. */
export function setBackgroundWork(wanted) {
  // One after another, because each first checks whether the task is registered.
  lastChange = lastChange.then(() => change(wanted)).catch(console.warn);
  return lastChange;
}
