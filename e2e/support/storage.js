// What the app keeps on the phone, which it writes a moment after it shows it.

const ANSWERS_FOR_ORDERING = [
  'connections',
  'upcomingOrders',
  'standingOrders',
  'holidays',
  'calendar',
  'items',
  'recentOrders',
];

/** Waits until the app has stored each of these texts, which a restart would otherwise lose. */
export const waitUntilStored = (phone, ...texts) =>
  phone.page.waitForFunction((wanted) => {
    const stored = Object.entries(localStorage).join();
    return wanted.every((text) => stored.includes(text));
  }, texts);

export const waitUntilErased = (phone, text) =>
  phone.page.waitForFunction((unwanted) => !Object.entries(localStorage).join().includes(unwanted), text);

/** Waits until a shop's phone holds every answer that ordering without a signal needs. */
export const waitUntilReadyForOffline = (phone) =>
  waitUntilStored(phone, ...ANSWERS_FOR_ORDERING.map((endpoint) => `${endpoint} `));
