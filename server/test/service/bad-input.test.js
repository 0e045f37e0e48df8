import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/limits.js';
import { serveInChild } from '../operations/support/command.js';
import { clientFor, ok, refused } from '../support/client.js';
import { createDatabase } from '../support/databases.js';
import { tradingPair } from '../support/people.js';
import { onBothDatabases } from '../support/server.js';
import { call, documentedRoutes, furnish } from './routes.js';

const ENDS_THE_SESSION = ['POST /auth/logout', 'DELETE /account'];

const AWKWARD = {
  string: ['', 'a\0b', '\ud800', `%_'"\\{}$&`, '__proto__', '🥛'.repeat(1000)],
  date: ['0000-01-01', '9999-12-31', '2027-02-30', '2027-01-07'],
  integer: [-1, 0, 0.5, 2 ** 31, 1e308, Infinity],
  boolean: [true, false],
};

const EXAMPLES = { string: 'a', date: '2027-01-08', integer: 1, boolean: true };

const typesOf = (schema) => [schema.type].flat();
const kindOf = (schema) => (schema.format === 'date' ? 'date' : typesOf(schema)[0]);

function exampleOf(schema) {
  if (schema.items) return [exampleOf(schema.items)];
  if (!schema.properties) return schema.enum?.[0] ?? EXAMPLES[kindOf(schema)];
  return Object.fromEntries(
    (schema.required ?? []).map((name) => [name, exampleOf(schema.properties[name])]),
  );
}

/** `[value, isWrongType]` for each way to spoil one place in a good value, as its schema suggests. */
function* spoiled(schema, good = exampleOf(schema)) {
  yield [null, !typesOf(schema).includes('null')];
  yield [typesOf(schema).includes('string') ? 7 : '7', true];
  if (schema.properties) {
    for (const [name, part] of Object.entries(schema.properties)) {
      if (schema.required?.includes(name)) yield [{ ...good, [name]: undefined }, true];
      for (const [value, wrong] of spoiled(part, good[name])) yield [{ ...good, [name]: value }, wrong];
    }
  } else if (schema.items) {
    yield* [[[]], [[...good, ...good]]];
    if (schema.maxItems) yield [Array(schema.maxItems + 1).fill(good[0]), true];
    for (const [value, wrong] of spoiled(schema.items, good[0])) yield [[value], wrong];
  } else if (schema.enum) {
    yield ['constructor', true];
  } else {
    yield* AWKWARD[kindOf(schema)].map((value) => [value]);
  }
}

function* spoiledRequests(operation, good) {
  for (const { name, in: place, schema } of operation.parameters ?? []) {
    if (place === 'header') continue;
    const part = place === 'path' ? 'params' : 'query';
    for (const [value] of spoiled(schema)) yield [{ ...good, [part]: { ...good[part], [name]: value } }];
    if (place === 'query') yield [{ ...good, query: `${name}=1&${name}=2` }, true];
  }
  const schema = operation.requestBody?.content['application/json'].schema;
  if (!schema) return;
  yield [{ ...good, text: '' }, schema.required?.length > 0];
  for (const text of ['{', '[]', '{"__proto__":{"role":"distributor"}}']) yield [{ ...good, text }, true];
  yield [{ ...good, headers: { 'content-type': 'text/plain' } }, true];
  for (const [body, wrong] of spoiled(schema, good.body)) yield [{ ...good, body }, wrong];
}

onBothDatabases('input that the schemas suggest is bad', (server) => {
  test('never brings a 500 on any route, and a wrong type is always a 400 that names a field', async () => {
    const world = await furnish(server.url);
    const routes = Object.entries(await documentedRoutes(server.url)).filter(
      ([route]) => !ENDS_THE_SESSION.includes(route),
    );
    // Those that end the pair's things go last, so that the others reach past "not found".
    const endsThings = ([route]) => Number(/^DELETE|PATCH .*(connections|status)/.test(route));
    let sent = 0;

    for (const [route, operation] of routes.sort((one, other) => endsThings(one) - endsThings(other))) {
      const person = operation.description === 'For distributors.' ? world.dairy : world.shop;
      for (const [request, wrongType] of spoiledRequests(operation, world.requestFor(route))) {
        const { status, body } = await call(server.url, person, request);
        const story = `${route} ${JSON.stringify(request).slice(0, 500)} gave ${status} ${JSON.stringify(body)}`;
        assert.ok(status < 500 || body.error.code === 'not_configured', story);
        if (status >= 400) assert.ok(body.error.code && body.error.message, story);
        if (wrongType) assert.ok(status === 400 && body.error.field, story);
        sent += 1;
      }
    }
    assert.ok(sent > 1000, `Only ${sent} requests were made`);
  });
});

test('input far past each limit is refused by a server with a 96 MB heap, which then carries on', async (t) => {
  const database = await createDatabase('sqlite');
  const { url, stop } = await serveInChild({ ...database.settings, NODE_OPTIONS: '--max-old-space-size=96' });
  t.after(() => stop().then(database.remove));
  const { dairy, shop } = await tradingPair(url);
  const nearlyTheMost = LIMITS.bodyBytes - 1000;
  const post = (person, path, text) => call(url, person, { method: 'POST', path, text });
  const order = (field, json) =>
    `{"distributorUid":"a","deliveryDate":"2027-01-07","slot":"morning","lines":[],"${field}":${json}}`;
  const filled = (part) => part.repeat(nearlyTheMost / part.length);

  await refused(post(shop, '/orders', order('note', `"${'a'.repeat(LIMITS.bodyBytes)}"`)), 413, 'too_large');
  for (const [person, path, text] of [
    [shop, '/orders', order('note', `"${filled('a')}"`)],
    [shop, '/orders', order('note', `"${filled(' ')}${'a'.repeat(501)}"`)],
    [shop, '/orders', order('lines', `[${filled('{},')}{}]`)],
    [shop, '/orders', order('extra', '['.repeat(nearlyTheMost / 2) + ']'.repeat(nearlyTheMost / 2))],
    [dairy, '/orders/status', `{"status":"confirmed","orders":[${filled('{"id":"a","version":1},')}{}]}`],
    [{}, '/auth/register', `{"email":"${filled('a.')}","password":"long enough"}`],
    [{}, '/auth/login', `{"email":"a@example.com","password":"${filled('a')}"}`],
  ]) {
    await Promise.all(Array.from({ length: 4 }, () => refused(post(person, path, text), 400, 'invalid')));
  }
  await refused(shop.get(`/lookup?key=${'9'.repeat(20_000)}`), 413, 'too_large');
  await refused(dairy.get('/orders?limit=501'), 400, 'invalid');
  await ok(clientFor(url).get('/health'));
});
