// How long stored rows count. The code that reads them and the pruning must agree.
import { DAY_MS } from '../../rules/dates.js';

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export const KEY_LIFETIME_MS = 30 * DAY_MS;

// By then a push that the relay never took is about a day long past.
export const PUSH_LIFETIME_MS = 7 * DAY_MS;

// A browser that has been off for longer finds what still matters among its notices.
export const BROWSER_PUSH_LIFETIME_MS = DAY_MS;

// For a notice that names no last day.
export const NOTICE_LIFETIME_MS = 7 * DAY_MS;

// From the start of its date, which has then ended everywhere.
export const REMINDER_LIFETIME_MS = 3 * DAY_MS;

// From its last day. A job that is far behind still needs to know of it.
export const HOLIDAY_LIFETIME_MS = 366 * DAY_MS;
