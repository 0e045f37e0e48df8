import { dateAfter } from '../../../rules/dates.js';
import { DEFAULT_HOURS } from '../../../rules/slots.js';
import { freshKey, line, trade } from '../orders/support.js';
import { clientFor, ok } from '../support/client.js';
import { TOMORROW } from '../support/clock.js';
import { PASSWORD, listShop } from '../support/people.js';

/** Each operation of /openapi.json, under a name such as "GET /orders/{id}". */
export async function documentedRoutes(url) {
  const { paths } = await ok(clientFor(url).get('/openapi.json'));
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
  );
  return Object.fromEntries(operations);
}

/** Sends a request that `requestFor` made, where `text` stands in for a body that is not JSON. */
export async function call(
  url,
  { token },
  { method, path, params, query, body, text = JSON.stringify(body), headers },
) {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const response = await fetch(`${url}${filled}?${new URLSearchParams(query)}`, {
    method,
    body: text,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return { status: response.status, body: isJson ? await response.json() : await response.body?.cancel() };
}

/** A trading pair with one of everything, and for each route a well-formed request aimed at their things. */
export async function furnish(url) {
  const { dairy, shop, connection, toned, wish, post, place, move } = await trade(url);
  await ok(
    move(await place({ deliveryDate: dateAfter(TOMORROW, 1) }), 'rejected', { reason: 'Van broke down' }),
  );
  const key = freshKey();
  const order = await ok(post({ repeat: { weekdays: [1] } }, key));
  const [notice] = (await ok(shop.get('/notices'))).data;
  const holiday = await ok(shop.post('/holidays', { from: '2027-03-01', to: '2027-03-04' }));
  const listed = await listShop(dairy, { businessName: 'Patil General Store' });
  const lines = [line(toned, 2, 'L')];
  const { phone } = shop;

  const ids = {
    orders: order.id,
    items: toned.id,
    connections: connection.id,
    shops: listed.id,
    notices: notice.id,
    holidays: holiday.id,
    'standing-orders': order.standingOrderId,
  };
  const ofPair = { distributorUid: dairy.uid, retailerUid: shop.uid };
  const queries = {
    'GET /lookup': { key: dairy.email },
    'GET /items': { distributorUid: dairy.uid },
    'GET /orders': ofPair,
    'GET /standing-orders': ofPair,
    'GET /holidays': { retailerUid: shop.uid },
    'GET /usual-orders': { date: '2027-01-08', retailerUid: shop.uid },
    'GET /statement': { ...ofPair, from: TOMORROW, to: TOMORROW },
    'GET /statement.csv': { ...ofPair, from: TOMORROW, to: TOMORROW },
    'GET /reminders': { date: TOMORROW },
    'GET /dashboard': { date: TOMORROW },
  };
  const bodies = {
    'POST /auth/register': { email: `again.${shop.email}`, password: PASSWORD },
    'POST /auth/login': { email: shop.email, password: PASSWORD },
    'POST /auth/sms/request': { phone },
    'POST /auth/sms/verify': { phone, code: '123456' },
    'POST /auth/email/request': { email: shop.email },
    'POST /auth/password/reset': { email: shop.email, code: '123456', password: PASSWORD },
    'POST /auth/google': { idToken: 'token' },
    'PUT /me': { role: 'retailer', businessName: 'Renamed', phone },
    'POST /me/phone': { phone, code: '123456' },
    'POST /me/email': { email: shop.email, code: '123456' },
    'PUT /me/password': { current: 'not the password', password: PASSWORD },
    'PUT /devices': { platform: 'android', token: 'token' },
    'POST /connections': { distributorUid: dairy.uid },
    'PATCH /connections/{id}': { status: 'disconnected' },
    'POST /shops': { businessName: 'Joshi Tea Stall', phone: '98200 12345', area: 'Baner' },
    'POST /shops/import': {
      shops: [{ businessName: 'Om Dairy Parlour', phone: '98200 54321', area: 'Aundh' }],
    },
    'PATCH /shops/{id}': { businessName: 'Renamed', phone: '98200 12345', area: 'Baner' },
    'POST /connections/accept': { ids: [connection.id] },
    'PUT /rounds': { connections: [{ id: connection.id, round: 'Baner van', stop: 1 }] },
    'POST /reminders': { date: '2027-01-09', note: 'Please order', retailerUids: [shop.uid] },
    'POST /items': { name: 'Ghee', unit: 'kg', price: 1 },
    'PATCH /items/{id}': { price: 1 },
    'PUT /me/ordering': { ...DEFAULT_HOURS, closedDates: ['2027-01-15'] },
    'PUT /me/closed-dates/{date}': { reason: 'Holiday' },
    'POST /orders': wish({ slot: 'evening', lines, retailerUid: shop.uid }),
    'PUT /orders/{id}': { lines, version: 1 },
    'PATCH /orders/{id}/status': { status: 'cancelled' },
    'POST /orders/status': { status: 'confirmed', orders: [{ id: order.id, version: 1 }] },
    'POST /orders/adjust': { reason: 'short', orders: [{ id: order.id, version: 1, lines }] },
    'POST /standing-orders': { distributorUid: dairy.uid, weekdays: [2], slot: 'evening', lines },
    'PATCH /standing-orders/{id}': { lines },
    'POST /holidays': { from: '2027-02-01', to: '2027-02-03' },
    'PATCH /holidays/{id}': { to: '2027-03-05' },
  };

  function requestFor(route) {
    const [method, path] = route.split(' ');
    const params = {
      id: ids[path.split('/')[1]],
      uid: dairy.uid,
      key: key['idempotency-key'],
      date: TOMORROW,
    };
    return { method, path, params, query: queries[route], body: bodies[route] };
  }

  const lists = ['/orders', '/items', '/connections', '/standing-orders', '/holidays', '/me/ordering'];
  return {
    dairy,
    shop,
    requestFor,
    secrets: [
      ...Object.values(ids),
      shop.uid,
      shop.businessName,
      listed.retailerUid,
      listed.retailerName,
      phone,
      dairy.businessName,
      'Van broke down',
    ],
    everything: () => Promise.all([...lists.map((path) => ok(dairy.get(path))), ok(shop.get('/notices'))]),
  };
}
