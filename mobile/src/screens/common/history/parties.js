/** By the viewer's role: the other party's role, and what it is called. */
export const PARTIES = {
  retailer: { role: 'distributor', one: 'Distributor', many: 'distributors', byEach: 'By distributor' },
  distributor: { role: 'retailer', one: 'Shop', many: 'shops', byEach: 'By shop' },
};
