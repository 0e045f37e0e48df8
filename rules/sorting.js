// Not localeCompare: on Android, Hermes builds a new collator for every call.

/** For dates, instants and ids, which sort as plain text. */
export const compareText = (a, b) => Number(a > b) - Number(a < b);

export const compareNames = new Intl.Collator().compare;

/** How weekdays and dates are kept. */
export const sortedUnique = (values) => [...new Set(values)].sort();
