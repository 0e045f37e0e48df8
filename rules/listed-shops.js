// A listed shop has no account: it is a name in one distributor's book.

/** Begins a listed shop's uid, so that any order, standing order or push shows that nobody can sign in as it. */
export const LISTED_PREFIX = 'listed-';

export const isListedShop = (retailerUid) => retailerUid.startsWith(LISTED_PREFIX);
