// A month of trade made through the API, beside a notebook that is kept with none of the product's code.
import { DAY_MS, datesFrom } from '../../../rules/dates.js';
import { ok } from '../support/client.js';
import { connect, listShop, signUp } from '../support/people.js';

const CATALOGUE = [
  ['Toned milk', 'L', 5633],
  ['दही ४०० ग्रॅम', 'ml-pack', 3501],
  ['Paneer', 'kg', 41_999],
];

function seededDice(seed) {
  return function roll(sides) {
    seed = (seed * 48_271) % 2_147_483_647;
    return seed % sides;
  };
}

async function openDairy(url, profile) {
  const dairy = { ...(await signUp(url, 'distributor', profile)), items: [] };
  for (const [name, unit, price] of CATALOGUE) {
    const { id } = await ok(dairy.post('/items', { name, unit, price }));
    dairy.items.push({ id, unit, price });
  }
  return dairy;
}

async function changeItem(dairy, place, changes) {
  await ok(dairy.patch(`/items/${dairy.items[place].id}`, changes));
  Object.assign(dairy.items[place], changes);
}

const noted = ({ id, unit, price }, quantity) => ({ itemId: id, unit, price, quantity });

/**
 * Trades from 31 January to 1 March 2027, and leaves the clock on the last of those days. Each entry of the
 * `notebook` is `{ date, shop, dairy, currency, fate, lines }`, where `fate` is "delivered", "open" or "ended".
 */
export async function tradeForAMonth({ url, clock }) {
  const roll = seededDice(2027);
  clock.set('2027-01-31T04:30:00Z');
  const dairy = await openDairy(url, { businessName: 'Sahyadri Dairy' });
  const abroad = await openDairy(url, { businessName: 'Himal Dairy', currency: 'NPR' });
  const [asha, leaver, joiner] = await Promise.all(
    ['आशा स्टोअर्स', 'Daily Needs', 'Joshi Tea'].map((name) => signUp(url, 'retailer', { businessName: name })),
  );
  await Promise.all([connect(asha, dairy), connect(asha, abroad), connect(leaver, dairy)]);
  const listed = await listShop(dairy);
  const notebook = [];

  async function trade(date, shop, seller) {
    const [first, second, spare] = seller.items.map(
      (_, place, all) => all[(place + Number(date.at(-1))) % 3],
    );
    let lines = [noted(first, 1 + roll(40)), noted(second, 1 + roll(9))];
    const parties = { retailerUid: shop.uid, distributorUid: seller.uid };
    const wish = { ...parties, deliveryDate: date, slot: 'evening', lines };
    const { id } = await ok((shop.post ? shop : seller).post('/orders', wish));
    let version = 1;
    async function move(status) {
      ({ version } = await ok(seller.patch(`/orders/${id}/status`, { status, reason: 'No van' })));
    }
    async function adjust(supplied) {
      lines = supplied;
      await ok(seller.post('/orders/adjust', { reason: 'short', orders: [{ id, version, lines }] }));
    }

    const moves = [[], ['confirmed'], ['rejected'], ['confirmed', 'cancelled']][roll(14)];
    if (moves) {
      for (const status of moves) await move(status);
    } else {
      await move('confirmed');
      if (roll(4) === 0) await adjust([lines[0], noted(spare, 1 + roll(5))]);
      await move('delivered');
      if (roll(5) === 0) await adjust(roll(3) === 0 ? [] : [{ ...lines[0], quantity: 1 }]);
    }
    const fate = moves ? (/rejected|cancelled/.test(moves.at(-1)) ? 'ended' : 'open') : 'delivered';
    const currency = seller === abroad ? 'NPR' : 'INR';
    notebook.push({ date, shop: shop.uid, dairy: seller.uid, currency, fate, lines, status: moves?.at(-1) });
  }

  let shops = [asha, leaver, { uid: listed.retailerUid }];
  const happenings = {
    '2027-02-08': () => changeItem(dairy, 0, { price: 5817 }),
    '2027-02-12': () => changeItem(dairy, 2, { unit: 'ml-pack', price: 8950, name: 'Paneer 200 g' }),
    '2027-02-15': async () => {
      const { id } = await ok(joiner.post('/connections', { distributorUid: dairy.uid }));
      await ok(dairy.patch(`/connections/${id}`, { status: 'accepted', joins: listed.id }));
      for (const entry of notebook) if (entry.shop === listed.retailerUid) entry.shop = joiner.uid;
      shops = [asha, leaver, joiner];
    },
    '2027-02-19': () => changeItem(dairy, 0, { price: 5549, name: 'Toned' }),
    '2027-02-22': async () => {
      await ok(leaver.delete('/account'));
      const wasPending = (entry) => entry.shop === leaver.uid && entry.fate === 'open' && !entry.status;
      for (const entry of notebook.filter(wasPending)) entry.fate = 'ended';
      shops = [asha, joiner];
    },
  };

  for (const date of datesFrom('2027-01-31', 30)) {
    if (date > '2027-01-31') clock.advance(DAY_MS);
    await happenings[date]?.();
    for (const shop of shops) await trade(date, shop, dairy);
    await trade(date, asha, abroad);
  }
  return { dairy, abroad, asha, leaver, joiner, notebook };
}
