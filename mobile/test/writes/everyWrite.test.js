// Each write that the app can make, on a network that fails it. docs/development.md says how to add a case.
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as entries from '@/store/queue/entries';
import { launchStore } from '../support/device';
import { declaredWrite, queuedWrite } from './taps';
import { withWorld } from './world';

jest.mock('@/store/api/define', () => {
  const real = jest.requireActual('@/store/api/define');
  const declared = {};
  function defineWrites(declarations) {
    const writes = real.defineWrites(declarations);
    for (const name of Object.keys(writes)) declared[name] = { ...declarations[name], ...writes[name] };
    return writes;
  }
  return { ...real, defineWrites, declared };
});
jest.mock('@/services/pause', () => ({ pause: async () => {} }));

const SOURCES = join(__dirname, '../../src');
const CASES = join(__dirname, 'cases');

const sourcesMatching = (pattern) =>
  readdirSync(SOURCES, { recursive: true }).filter(
    (file) => /\.jsx?$/.test(file) && pattern.test(readFileSync(join(SOURCES, file), 'utf8')),
  );

const declaring = sourcesMatching(/defineWrites\(/);
for (const file of declaring) jest.requireActual(join(SOURCES, file));

const { declared } = jest.requireMock('@/store/api/define');

const cases = readdirSync(CASES).flatMap((file) =>
  Object.entries(jest.requireActual(join(CASES, file)).cases),
);
const writeOf = (title) => title.split(',')[0];

test('every write has a case', () => {
  const queued = Object.keys(entries).filter((name) => name.endsWith('Entry'));
  const covered = new Set(cases.map(([title]) => writeOf(title)));
  expect([...covered].sort()).toEqual([...Object.keys(declared), ...queued].sort());
});

test('nothing else writes, but for the push token, which no tap sends', () => {
  const writing = sourcesMatching(/'(POST|PUT|PATCH|DELETE)'/);
  const undeclared = writing.filter((file) => !declaring.includes(file) && !file.startsWith('store/queue/'));
  expect(undeclared).toEqual(['services/push/pushGateway.js', 'services/push/pushGateway.web.js']);
});

const { network, newWorld } = withWorld();

function failWrites(fault, times = Infinity) {
  let failed = 0;
  network.proxy.faultFor = ({ method }) => (method !== 'GET' && failed++ < times ? fault : 'none');
}

const MISHAPS = {
  async 'every request is lost, then every reply, and then it gets through'({ tap, retry, expectEffects }) {
    await expectEffects(0);
    failWrites('requestLost');
    expect(await tap()).toBe('unsure');
    await expectEffects(0);

    failWrites('replyLost');
    expect(await retry()).toBe('unsure');
    await expectEffects(1);

    failWrites('none');
    expect(await retry()).toBe('done');
    await expectEffects(1);
  },

  async 'one reply is lost, and the app finds out by itself'({ tap, goOnAlone, expectEffects }) {
    failWrites('replyLost', 1);
    const report = await tap();
    expect((await goOnAlone?.()) ?? report).toBe('done');
    await expectEffects(1);
  },

  async 'it is tapped twice'({ tapTwice, expectEffects }) {
    expect(await tapTwice()).toEqual(['done']);
    await expectEffects(1);
  },
};

describe.each(cases)('%s', (title, prepare) => {
  test.each(Object.entries(MISHAPS))('%s', async (_, suffer) => {
    const declaration = declared[writeOf(title)];
    const { by, effects, ...write } = await prepare(await newWorld());
    const app = await launchStore(by);
    const taps = declaration ? declaredWrite(app, write, declaration) : await queuedWrite(app, write);
    const isCounted = effects || !declaration?.harmless;
    await suffer({
      ...taps,
      expectEffects: async (count) => isCounted && expect(await effects()).toBe(count),
    });
  });
});
