import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { test } from 'node:test';
import { runStandingOrders } from '../../standing-orders/job.js';
import { clientFor, ok } from '../support/client.js';
import { PASSWORD, signUp, tradingPair } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { call, documentedRoutes, furnish } from './routes.js';

const OPEN = { access: 'anyone' };
const OWN_ACCOUNT = { access: 'signed-in' };
const hidden = (role) => ({ access: role, stranger: 404 });
const notConnected = (role) => ({ access: role, stranger: 403 });
/** It answers, and must show a stranger nothing of the pair's. */
const ownOnly = (role) => ({ access: role, stranger: 'ok' });
const BOTH = 'both';

/** Who may use each route, and what a stranger with a fitting role gets when aiming it at others' things. */
const RULES = {
  'GET /health': OPEN,
  'GET /auth/options': OPEN,
  'POST /auth/register': OPEN,
  'POST /auth/login': OPEN,
  'POST /auth/sms/request': OPEN,
  'POST /auth/sms/verify': OPEN,
  'POST /auth/email/request': OPEN,
  'POST /auth/password/reset': OPEN,
  'GET /auth/invites/{uid}': OPEN,
  'POST /auth/google': OPEN,
  'POST /auth/logout': OWN_ACCOUNT,
  'DELETE /account': OWN_ACCOUNT,
  'GET /me': OWN_ACCOUNT,
  'PUT /me': OWN_ACCOUNT,
  'POST /me/phone': OWN_ACCOUNT,
  'POST /me/email': OWN_ACCOUNT,
  'PUT /me/password': OWN_ACCOUNT,
  'PUT /devices': OWN_ACCOUNT,
  'DELETE /devices': OWN_ACCOUNT,
  'GET /notices': ownOnly(BOTH),
  'DELETE /notices': ownOnly(BOTH),
  'DELETE /notices/{id}': hidden(BOTH),
  'GET /lookup': { access: 'retailer', stranger: 'finds the dairy' },
  'GET /distributors/{uid}': { access: 'retailer', stranger: 'finds the dairy' },
  'POST /connections': { access: 'retailer', stranger: 'finds the dairy' },
  'GET /connections': ownOnly(BOTH),
  'GET /connections/{id}': hidden(BOTH),
  'PATCH /connections/{id}': hidden(BOTH),
  'POST /shops': ownOnly('distributor'),
  'POST /shops/import': ownOnly('distributor'),
  'PATCH /shops/{id}': hidden('distributor'),
  'POST /connections/accept': ownOnly('distributor'),
  'GET /rounds': ownOnly('distributor'),
  'PUT /rounds': hidden('distributor'),
  'GET /reminders': ownOnly('distributor'),
  'POST /reminders': ownOnly('distributor'),
  'GET /items': notConnected(BOTH),
  'POST /items': ownOnly('distributor'),
  'GET /items/{id}': hidden('distributor'),
  'PATCH /items/{id}': hidden('distributor'),
  'DELETE /items/{id}': hidden('distributor'),
  'GET /distributors/{uid}/calendar': hidden(BOTH),
  'GET /me/ordering': ownOnly('distributor'),
  'PUT /me/ordering': ownOnly('distributor'),
  'PUT /me/closed-dates/{date}': ownOnly('distributor'),
  'DELETE /me/closed-dates/{date}': ownOnly('distributor'),
  'POST /orders': notConnected(BOTH),
  'GET /orders': ownOnly(BOTH),
  'GET /orders/{id}': hidden(BOTH),
  'PUT /orders/{id}': hidden('retailer'),
  'PATCH /orders/{id}/status': hidden(BOTH),
  'POST /orders/status': ownOnly('distributor'),
  'POST /orders/adjust': ownOnly('distributor'),
  'GET /items/{id}/open-orders': hidden('distributor'),
  'GET /usual-orders': ownOnly('distributor'),
  'DELETE /idempotency-keys/{key}': ownOnly(BOTH),
  'GET /standing-orders': ownOnly(BOTH),
  'POST /standing-orders': notConnected(BOTH),
  'GET /standing-orders/{id}': hidden(BOTH),
  'PATCH /standing-orders/{id}': hidden(BOTH),
  'DELETE /standing-orders/{id}': hidden(BOTH),
  'GET /holidays': ownOnly(BOTH),
  'POST /holidays': ownOnly('retailer'),
  'PATCH /holidays/{id}': hidden('retailer'),
  'DELETE /holidays/{id}': hidden('retailer'),
  'GET /dashboard': ownOnly('distributor'),
  'GET /statement': ownOnly(BOTH),
  'GET /statement.csv': ownOnly(BOTH),
  'GET /summary': ownOnly('distributor'),
  'GET /events': ownOnly(BOTH),
};

const OUTSIDE_THE_API = ['*', '/', '/app', '/app/*', '/auth/google/return', '/openapi.json', '/privacy'];

const hiddenFromDocs = new Set();
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ url, schema }) => schema?.hide && hiddenFromDocs.add(url)),
);

const routesWhere = (matches) => Object.keys(RULES).filter((route) => matches(RULES[route].access));
const needingProfile = routesWhere((access) => access !== 'anyone' && access !== 'signed-in');

onBothDatabases('access to every route', (server) => {
  /** Walks `routes` as `person`, and checks that the pair's things are as they were afterwards. */
  async function walk(world, person, routes, check) {
    // Left to its timer, the job could change a standing order midway.
    await runStandingOrders(server.context);
    const before = await world.everything();
    for (const route of routes) check(await call(server.url, person, world.requestFor(route)), route);
    assert.deepEqual(await world.everything(), before);
  }

  const refusedWith = (status, code) => (answer, route) =>
    assert.deepEqual([answer.status, answer.body?.error.code], [status, code], route);

  test('no route is missing from this walk', async () => {
    assert.deepEqual(Object.keys(await documentedRoutes(server.url)).sort(), Object.keys(RULES).sort());
    assert.deepEqual([...hiddenFromDocs].sort(), OUTSIDE_THE_API);
  });

  test('signed out, with a made-up token or with an ended session, only the open ones answer', async () => {
    const world = await furnish(server.url);
    const ended = await ok(
      clientFor(server.url).post('/auth/login', { email: world.dairy.email, password: PASSWORD }),
    );
    await ok(clientFor(server.url, ended.token).post('/auth/logout'));
    for (const person of [{}, { token: 'made-up' }, ended]) {
      await walk(
        world,
        person,
        routesWhere((access) => access !== 'anyone'),
        refusedWith(401, 'unauthorized'),
      );
    }
  });

  test('before Role setup, an account reaches only itself', async () => {
    const newcomer = await ok(
      clientFor(server.url).post('/auth/register', { email: 'new@example.com', password: PASSWORD }),
    );
    await walk(await furnish(server.url), newcomer, needingProfile, refusedWith(403, 'forbidden'));
  });

  test("a trading partner is refused the other role's routes", async () => {
    const world = await furnish(server.url);
    await walk(
      world,
      world.shop,
      routesWhere((access) => access === 'distributor'),
      refusedWith(403, 'forbidden'),
    );
    await walk(
      world,
      world.dairy,
      routesWhere((access) => access === 'retailer'),
      refusedWith(403, 'forbidden'),
    );
  });

  for (const role of ['retailer', 'distributor']) {
    test(`a ${role} who is a stranger reads and changes nothing of others`, async () => {
      const world = await furnish(server.url);
      const { shop, dairy } = await tradingPair(server.url, {
        shop: { businessName: 'Other' },
        dairy: { businessName: 'Other' },
      });
      const routes = routesWhere((access) => access === role || access === BOTH);
      const aimedAtOthers = routes.filter((route) => RULES[route].stranger !== 'finds the dairy');

      await walk(world, role === 'retailer' ? shop : dairy, aimedAtOthers, ({ status, body }, route) => {
        assert.equal(status < 300 ? 'ok' : status, RULES[route].stranger, route);
        // A bulk move names the ids that it was given.
        const shown = JSON.stringify({ ...body, skipped: undefined });
        for (const secret of world.secrets) assert.ok(!shown.includes(secret), `${route} shows ${secret}`);
      });
    });
  }

  test('a shop that finds a dairy learns nothing of its other shops', async () => {
    const world = await furnish(server.url);
    const stranger = await signUp(server.url, 'retailer');
    for (const route of Object.keys(RULES).filter((each) => RULES[each].stranger === 'finds the dairy')) {
      const shown = JSON.stringify(await ok(call(server.url, stranger, world.requestFor(route))));
      assert.ok(shown.includes(world.dairy.uid) && !shown.includes(world.shop.uid), route);
    }
  });
});
