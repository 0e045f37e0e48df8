// npm test [part...]
import { rmSync } from 'node:fs';
import { availableParallelism, getPriority, setPriority } from 'node:os';
import pLimit from 'p-limit';
import { exitOnSignals } from '../server/operations/terminal.js';
import { IS_LONG_RUN } from '../server/test/support/length.js';
import { findChromium } from './lib/chromium.js';
import { BABEL_NODE_OPTIONS, exportApp, exportedSize, inAppPackage } from './lib/expo.js';
import { groupsUnder, runGroup } from './lib/node-tests.js';
import { findPostgres, startCluster } from './lib/postgres.js';
import { HALF_THE_CORES, inProject, main, runNode, say } from './lib/project.js';
import { installProgram } from './lib/system-packages.js';
import { buildWebApp } from './web/build.js';

const LARGEST_ANDROID_MB = 8;

// Every part's jobs share one queue. Tests spend some of their time waiting, so it runs one more than the cores.
const inQueue = pLimit(availableParallelism() + 1);

async function withPostgres(work) {
  const cluster = await startCluster();
  await work({ TEST_POSTGRES_URL: cluster.url }).finally(cluster.stop);
}

async function runGroups(groups, env) {
  const outcomes = await Promise.allSettled(groups.map((files) => inQueue(runGroup, files, env)));
  const failed = outcomes.filter(({ status }) => status === 'rejected');
  if (failed.length > 0) throw new Error(`${failed.length} of ${groups.length} groups of files failed`);
}

async function checkBundles() {
  // Hermes ships no compiler for Linux on Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  // What one worker has compiled, another cannot use.
  const together = IS_LONG_RUN ? {} : { workers: 1, env: { COMPILE_PHONES_TOGETHER: '1' } };
  const folder = await exportApp(['ios', 'android'], { flags, ...together });
  const megabytes = exportedSize(folder, 'android') / 1e6;
  rmSync(folder, { recursive: true });
  say(`Android's bundle and assets are ${megabytes.toFixed(1)} MB.`);
  if (megabytes > LARGEST_ANDROID_MB) throw new Error(`They must stay under ${LARGEST_ANDROID_MB} MB`);
}

function runJest() {
  const running = runNode([inAppPackage('jest/bin/jest'), `--maxWorkers=${HALF_THE_CORES}`], {
    cwd: inProject('mobile'),
    env: { NODE_OPTIONS: BABEL_NODE_OPTIONS },
  });
  // Jest is the longest job, so all that start after it give way a little.
  setPriority(Math.min(getPriority() + 3, 19));
  return running;
}

// The long jobs that cannot be split come first, so that short ones fill the cores at the end.
const PARTS = {
  app: () => inQueue(runJest),
  bundles: () => inQueue(checkBundles),
  async browser() {
    await inQueue(buildWebApp);
    const run = (env) => runGroups(groupsUnder('e2e', 3), env);
    await (IS_LONG_RUN ? withPostgres(run) : run());
  },
  server: () => withPostgres((env) => runGroups(groupsUnder('server/test', 10), env)),
  rules: () => runGroups(groupsUnder('rules/test', 100)),
};

async function runPart(name) {
  const error = await PARTS[name]().catch((failure) => failure);
  if (error) console.error(`error: ${name}: ${error.message}`);
  return { name, passed: !error, seconds: Math.round(process.uptime()) };
}

exitOnSignals();

await main(async () => {
  const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
  const unknown = asked.find((name) => !Object.hasOwn(PARTS, name));
  if (unknown) throw new Error(`"${unknown}" is not one of the parts: ${Object.keys(PARTS).join(', ')}`);
  const names = Object.keys(PARTS).filter((name) => asked.includes(name));

  // First, so that a question for a password is not lost among the tests' output.
  const needsPostgres = names.includes('server') || (IS_LONG_RUN && names.includes('browser'));
  if (needsPostgres && !findPostgres()) await installProgram('PostgreSQL');
  if (names.includes('browser') && !findChromium()) await installProgram('Chromium');

  say(`Testing: ${names.join(', ')}`);
  const results = await Promise.all(names.map(runPart));

  say('Results');
  for (const { name, passed, seconds } of results) {
    console.error(`${name.padEnd(8)} ${passed ? 'passed' : 'FAILED'} after ${seconds} s`);
  }
  if (!results.every(({ passed }) => passed)) process.exitCode = 1;
});
