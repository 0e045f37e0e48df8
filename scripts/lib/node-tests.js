import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { filesUnder, inProject, runNode } from './project.js';

// Only so that a hung test cannot hold the run for ever.
const GROUP_TIMEOUT_MS = 20 * 60_000;

const LIGHT_HASHES = pathToFileURL(inProject('server/test/support/light-hashes.js'));

/** A folder's test files in groups of at most `size`. The largest come first, so that the run ends on short jobs. */
export function groupsUnder(folder, size) {
  const files = filesUnder(folder).filter((file) => file.endsWith('.test.js'));
  files.sort((one, other) => statSync(other).size - statSync(one).size);
  const count = Math.ceil(files.length / size);
  return Array.from({ length: count }, (_, group) => files.slice(group * size, (group + 1) * size));
}

/** Runs test files in one process. One for each file would load and warm up the same code anew. */
export async function runGroup(files, env) {
  const scratch = mkdtempSync(join(tmpdir(), 'milk-orders-tests-'));
  const path = join(scratch, 'group.mjs');
  writeFileSync(path, files.map((file) => `import ${JSON.stringify(pathToFileURL(file))};\n`).join(''));
  const args = ['--test', '--test-reporter=spec', `--test-timeout=${GROUP_TIMEOUT_MS}`, path];
  await runNode([`--import=${LIGHT_HASHES}`, ...args], { env }).finally(() =>
    rmSync(scratch, { recursive: true }),
  );
}
