import { EventEmitter } from 'node:events';

/** Hands each committed event to the listeners of the accounts that may read it. */
export function createEventHub() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish(events) {
      for (const event of events) for (const uid of event.uids) emitter.emit(uid, event);
    },
    subscribe(uid, listener) {
      emitter.on(uid, listener);
      return () => emitter.off(uid, listener);
    },
  };
}
