let hasAsked = false;

/** Asks the browser not to clear this site's storage when space runs short. Once a visit, as Firefox asks its user. */
export function askForLastingStorage() {
  if (!hasAsked) navigator.storage?.persist?.().catch(console.warn);
  hasAsked = true;
}
