// npm test [part...]
import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { exitOnSignals } from '../server/operations/terminal.js';
import { findChromium } from './lib/chromium.js';
import { buildWebApp, exportApp, exportedSize, inAppPackage } from './lib/expo.js';
import { runTestsUnder } from './lib/node-tests.js';
import { findPostgres, startCluster } from './lib/postgres.js';
import { HALF_THE_CORES, inProject, main, runNode, say } from './lib/project.js';
import { installProgram } from './lib/system-packages.js';

const LARGEST_ANDROID_MB = 8;

const PARTS = {
  rules: () => runTestsUnder('rules/test'),

  async server() {
    const cluster = await startCluster();
    await runTestsUnder('server/test', { env: { TEST_POSTGRES_URL: cluster.url } }).finally(cluster.stop);
  },

  app: () =>
    runNode([inAppPackage('jest/bin/jest'), `--maxWorkers=${HALF_THE_CORES}`], { cwd: inProject('mobile') }),

  async browser() {
    await buildWebApp();
    await runTestsUnder('e2e', { atOnce: availableParallelism() });
  },

  async bundles() {
    // Hermes ships no compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    const folder = await exportApp(['ios', 'android'], flags);
    const megabytes = exportedSize(folder, 'android') / 1e6;
    rmSync(folder, { recursive: true });
    say(`Android's bundle and assets are ${megabytes.toFixed(1)} MB.`);
    if (megabytes > LARGEST_ANDROID_MB) throw new Error(`They must stay under ${LARGEST_ANDROID_MB} MB`);
  },
};

// Jest and Metro warm up anew in every worker, so two lanes end sooner than each part on all the cores.
const LANES = [
  ['rules', 'server', 'browser'],
  ['app', 'bundles'],
];

async function runPart(name) {
  say(`Testing: ${name}`);
  const startedAt = performance.now();
  const error = await PARTS[name]().catch((failure) => failure);
  if (error) console.error(`error: ${error.message}`);
  return { name, passed: !error, seconds: Math.round((performance.now() - startedAt) / 1000) };
}

async function runLane(names) {
  const results = [];
  for (const name of names) results.push(await runPart(name));
  return results;
}

exitOnSignals();

await main(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
  const unknown = names.find((name) => !Object.hasOwn(PARTS, name));
  if (unknown) throw new Error(`"${unknown}" is not one of the parts: ${Object.keys(PARTS).join(', ')}`);

  // First, so that a question for a password is not lost among the tests' output.
  if (names.includes('server') && !findPostgres()) await installProgram('PostgreSQL');
  if (names.includes('browser') && !findChromium()) await installProgram('Chromium');

  const lanes = LANES.map((lane) => runLane(lane.filter((name) => names.includes(name))));
  const results = (await Promise.all(lanes)).flat();

  say('Results');
  for (const { name, passed, seconds } of results) {
    console.error(`${name.padEnd(8)} ${passed ? 'passed' : 'FAILED'} in ${seconds} s`);
  }
  if (!results.every(({ passed }) => passed)) process.exitCode = 1;
});
