import { ok } from '../../../../server/test/support/client';
import { lacks } from '../world';

async function dismissal({ dairy, shop, place }) {
  await ok(dairy.patch(`/orders/${(await place()).id}/status`, { status: 'rejected', reason: 'No stock' }));
  const { data } = await ok(shop.get('/notices'));
  return { by: shop, arg: data.map(({ id }) => id), effects: () => lacks(shop, '/notices') };
}

export const cases = { dismissNotice: dismissal, dismissNotices: dismissal };
