import { MINUTE_MS } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { useSaved } from './useSaved';
import { useServerNow } from './useServerNow';

/**
 * @typedef {object} AwaitedCode
 * @property {'signIn' | 'recover' | 'verify'} purpose
 * @property {'phone' | 'email'} kind
 * @property {string} to
 */

/**
 * Like useState, for the AwaitedCode while it still works. It is on disk, because a phone may close the app
 * while its owner reads the message.
 */
export function useAwaitedCode() {
  const [saved, save] = useSaved('awaitedCode');
  const now = useServerNow();
  const stillWorks = saved && now - saved.sentAt <= LIMITS.codeMinutes * MINUTE_MS;
  return [stillWorks ? saved : undefined, (awaited) => save(awaited && { ...awaited, sentAt: now })];
}
