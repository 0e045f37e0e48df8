import { EventEmitter } from 'node:events';

const INTERRUPTED = Symbol('interrupted');

/** Hands each committed event to the listeners of the accounts that may read it. */
export function createEventHub() {
  const emitter = new EventEmitter().setMaxListeners(0);
  const on = (name, listener) => {
    emitter.on(name, listener);
    return () => emitter.off(name, listener);
  };
  const hub = {
    /** False while events of other processes may be missed. */
    complete: true,
    publish(events) {
      for (const event of events) for (const uid of event.uids) emitter.emit(uid, event);
    },
    subscribe: on,
    interrupt() {
      hub.complete = false;
      emitter.emit(INTERRUPTED);
    },
    resume: () => void (hub.complete = true),
    onInterrupt: (listener) => on(INTERRUPTED, listener),
  };
  return hub;
}
