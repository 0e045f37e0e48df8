import { invalid } from '../http/errors.js';

// The runtime lists these under names that nobody would search for.
const RENAMED_ZONES = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

export const TIME_ZONES = Intl.supportedValuesOf('timeZone')
  .map((name) => RENAMED_ZONES[name] ?? name)
  .sort();

export const CURRENCIES = Intl.supportedValuesOf('currency');

// Newer runtimes also take an offset such as "+05:30", which knows nothing of summer time.
const ZONE_NAME = /^[a-z][\w+/-]*$/i;

export function readTimeZone(text) {
  const name = text.trim();
  const isSame = (other) => other.toLowerCase() === name.toLowerCase();
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    if (ZONE_NAME.test(name)) return [known, ...TIME_ZONES].find(isSame) ?? name;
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
