import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { HALF_THE_CORES, filesUnder, runNode } from './project.js';

const FEWEST_GROUPS = 4;
// Only so that a hung test cannot hold the run for ever.
const GROUP_TIMEOUT_MS = 20 * 60_000;

/** Runs a folder's tests in a few processes. One for each file would load and warm up the same code anew. */
export async function runTestsUnder(folder, { atOnce = HALF_THE_CORES, env } = {}) {
  const files = filesUnder(folder).filter((file) => file.endsWith('.test.js'));
  const scratch = mkdtempSync(join(tmpdir(), 'milk-orders-tests-'));
  const count = Math.max(FEWEST_GROUPS, atOnce);
  const groups = Array.from({ length: count }, (_, group) => {
    const own = files.filter((_, place) => place % count === group);
    const path = join(scratch, `group-${group}.mjs`);
    writeFileSync(path, own.map((file) => `import ${JSON.stringify(pathToFileURL(file))};\n`).join(''));
    return path;
  });
  const flags = [
    '--test-reporter=spec',
    `--test-concurrency=${atOnce}`,
    `--test-timeout=${GROUP_TIMEOUT_MS}`,
  ];
  await runNode(['--test', ...flags, ...groups], { env }).finally(() => rmSync(scratch, { recursive: true }));
}
