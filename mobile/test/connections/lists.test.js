import { askAgainLabel, waitingLabel } from '@/screens/common/connections/words';
import { linkReach } from '@/screens/distributor/retailers/linkReach';
import { REJECTED_HEADING, requestRows } from '@/screens/distributor/retailers/requestRows';
import { relationsOf, statusOf } from '@/screens/common/connections/relations';
import { connectionRequestEntry } from '@/store/queue/entries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@rules/dates';

const NOW = new Date(2027, 0, 6, 10).getTime();
const ago = (ms) => new Date(NOW - ms).toISOString();
const connection = (id, status, age = HOUR_MS) => ({
  ...{ id, status, distributorUid: id, distributorName: id },
  ...{ requestedAt: ago(age), decidedAt: status === 'pending' ? null : ago(age) },
});

test('a deleted distributor is left out, and one that merely has that name is not', () => {
  const left = (uid, distributorDeleted) => ({
    ...connection(uid, 'disconnected'),
    distributorName: 'Deleted account',
    distributorDeleted,
  });
  expect(relationsOf([left('a', true), left('b', false)], [])).toMatchObject([{ distributor: { uid: 'b' } }]);
});

test('a shop’s list joins queued requests to connections, with those to order from first', () => {
  const queued = (uid, state) => ({ ...connectionRequestEntry({ uid, businessName: uid }), state });
  const relations = relationsOf(
    [connection('a', 'disconnected'), connection('b', 'pending'), connection('c', 'accepted')],
    [queued('a', 'waiting'), queued('c', 'refused'), queued('d', 'refused'), { kind: 'order' }],
  );
  expect(relations.map((relation) => `${relation.distributor.uid} ${statusOf(relation)}`)).toEqual([
    'c accepted',
    'd notSent',
    'a waiting',
    'b pending',
  ]);
});

test('an answered request keeps its place until its shop asks again', () => {
  const answered = { a: connection('a', 'rejected', 2 * HOUR_MS) };
  const [waiting, askedAgain] = [connection('b', 'pending'), connection('a', 'pending', 0)];
  const rowsWith = (pending) => requestRows({ pending, rejected: [answered.a], answered, now: NOW });
  expect(rowsWith([waiting])).toEqual([answered.a, waiting]);
  expect(rowsWith([waiting, askedAgain])).toEqual([waiting, askedAgain]);
});

test('a rejection is listed for exactly 24 hours', () => {
  const rejected = [connection('a', 'rejected', DAY_MS - 1), connection('b', 'rejected', DAY_MS)];
  expect(requestRows({ pending: [], rejected, answered: {}, now: NOW })).toEqual([
    REJECTED_HEADING,
    rejected[0],
  ]);
});

test('waiting is rounded down, and the time to ask again up', () => {
  const waited = [-MINUTE_MS, 90_000, 2 * DAY_MS - 1].map((age) =>
    waitingLabel({ requestedAt: ago(age) }, NOW),
  );
  expect(waited).toEqual(['Asked just now', 'Waiting 1 minute', 'Waiting 1 day']);
  expect(askAgainLabel(connection('a', 'rejected', 30_000), NOW)).toBe('tomorrow, 10:00');
});

test.each([
  ['http://127.0.0.1:3000', 'computer'],
  ['http://localhost', 'computer'],
  ['http://[::1]:3000', 'computer'],
  ['http://192.168.1.20:3000', 'network'],
  ['http://172.20.0.4', 'network'],
  ['http://dairy-pc.local:3000', 'network'],
  ['http://172.32.0.4', 'anywhere'],
  ['https://localhost.example.com', 'anywhere'],
])('an invite from %s opens on: %s', (address, reach) => {
  expect(linkReach(`${address}/app/invite/abc`)).toBe(reach);
});
