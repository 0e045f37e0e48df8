import { isListedShop } from '../../rules/listed-shops.js';
import { firstNames } from '../../rules/planning/schedule-words.js';
import { isReopened, keeperOf } from '../../rules/planning/schedule.js';
import { sendAll, withdrawNotices } from '../push/send.js';
import { aboutSlot } from '../push/topics.js';
import { readShopNames } from './queries.js';

/**
 * Something that a shop must know. `title`, `body`, `target`, `about` and `lastDay` are as in a Push.
 * @typedef {object} News
 * @property {string} retailerUid
 * @property {object} distributor The distributor's row.
 * @property {boolean} [isUrgent] It makes a sound.
 * @property {string} [forListed] What the distributor is told for a listed shop. Without it, nobody is.
 */

const noticeOf = ({ title, target, about, lastDay }) => ({ title, target, about, lastDay, stored: true });

const toShop = (news) => ({
  ...noticeOf(news),
  uid: news.retailerUid,
  from: { uid: news.distributor.uid, name: news.distributor.businessName },
  body: news.body,
  quiet: !news.isUrgent,
});

/** One notice for listed shops that have the same News, so that a long book does not bury the distributor. */
function toDistributor(same, nameOf) {
  const [first] = same;
  const shops = [...new Set(same.map((news) => news.retailerUid))].map(nameOf);
  const body = `${first.forListed} This concerns ${firstNames(shops)}.`;
  const notice = { ...noticeOf(first), uid: first.distributor.uid, body, quiet: true };
  // It stays true of the others when one shop's order is put right.
  return shops.length > 1 ? { ...notice, about: undefined } : notice;
}

/** Stores each piece of News as a notice: for its shop, or for the distributor of a listed one. */
export async function tell(tx, allNews) {
  const isListed = (news) => isListedShop(news.retailerUid);
  const ofListed = allNews.filter((news) => isListed(news) && news.forListed);
  const groups = new Map();
  for (const news of ofListed) {
    const key = `${news.distributor.uid} ${news.title} ${news.forListed}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(news);
  }
  const nameOf = ofListed.length > 0 && (await readShopNames(tx.db, ofListed));
  await sendAll(tx, [
    ...allNews.filter((news) => !isListed(news)).map(toShop),
    ...[...groups.values()].map((same) => toDistributor(same, nameOf)),
  ]);
}

/** Takes back "You can order after all" for each order that a change of the shop's own leaves unwanted. */
export async function withdrawReopenings(tx, inputs, changes) {
  const now = { ...inputs, ...changes };
  for (const order of inputs.orders.filter((each) => isReopened(each, inputs) && !isReopened(each, now)))
    await withdrawNewsOf(tx, order, [order.deliveryDate]);
}

/** Takes back what was said of those dates of a standing order, such as that one can be ordered again. */
export const withdrawNewsOf = (tx, standingOrder, dates) =>
  withdrawNotices(
    tx,
    dates.map((deliveryDate) => ({
      uid: keeperOf(standingOrder),
      about: aboutSlot({ ...standingOrder, deliveryDate }),
    })),
  );
