// A listed shop has no account: it is a name in one distributor's book.
import { searchWords } from './text.js';

/** @typedef {{ businessName: string, phone: ?string, area: ?string }} ShopDetails The phone is in E.164. */

/** Begins a listed shop's uid, so that any order, standing order or push shows that nobody can sign in as it. */
export const LISTED_PREFIX = 'listed-';

export const isListedShop = (retailerUid) => retailerUid.startsWith(LISTED_PREFIX);

/** The ShopDetails that a Connection shows. */
export const detailsOf = ({ retailerName, retailerPhone, retailerArea }) => ({
  businessName: retailerName,
  phone: retailerPhone,
  area: retailerArea,
});

const comparable = (text) =>
  searchWords(text ?? '')
    .join('')
    .replace(/["()]/g, '');

const agree = (a, b) => !a || !b || a === b;

/**
 * An index of ShopDetails. `find(shop)` gives the one that is the same shop: it has that phone, or it has that
 * name and neither phone nor area tells the two apart.
 */
export function createShopIndex(shops = []) {
  const byPhone = new Map();
  const byName = new Map();

  function add(shop) {
    if (shop.phone) byPhone.set(shop.phone, shop);
    const name = comparable(shop.businessName);
    if (!byName.has(name)) byName.set(name, []);
    byName.get(name).push({ shop, area: comparable(shop.area) });
  }

  function find({ businessName, phone, area }) {
    const place = comparable(area);
    const namesakes = byName.get(comparable(businessName)) ?? [];
    return (
      byPhone.get(phone) ??
      namesakes.find((known) => agree(known.shop.phone, phone) && agree(known.area, place))?.shop
    );
  }

  shops.forEach(add);
  return { add, find };
}
