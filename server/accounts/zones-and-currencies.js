import { currentZoneName } from '../../rules/zones.js';
import { invalid } from '../base/refusals.js';

export const TIME_ZONES = Intl.supportedValuesOf('timeZone').map(currentZoneName).sort();

export const CURRENCIES = Intl.supportedValuesOf('currency');

// Newer runtimes also take an offset such as "+05:30", which knows nothing of summer time.
const ZONE_NAME = /^[a-z][\w+/-]*$/i;

export function readTimeZone(text) {
  const name = text.trim();
  const isSame = (other) => other.toLowerCase() === name.toLowerCase();
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    if (ZONE_NAME.test(name)) return currentZoneName([known, ...TIME_ZONES].find(isSame) ?? name);
  } catch {
    // Refused below.
  }
  throw invalid('timeZone', 'Choose a time zone such as Asia/Kolkata');
}

export function readCurrency(text) {
  const code = text.trim().toUpperCase();
  if (!CURRENCIES.includes(code)) throw invalid('currency', 'Choose a currency such as INR');
  return code;
}
