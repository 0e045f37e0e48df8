import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { filesUnder, runNode } from './project.js';

// Only so that a hung test cannot hold the run for ever.
const GROUP_TIMEOUT_MS = 20 * 60_000;

/** A folder's test files in groups of at most `size`. Neighbours cost about the same, so they are dealt apart. */
export function groupsUnder(folder, size) {
  const files = filesUnder(folder).filter((file) => file.endsWith('.test.js'));
  const count = Math.ceil(files.length / size);
  return Array.from({ length: count }, (_, group) => files.filter((_, place) => place % count === group));
}

/** Runs test files in one process. One for each file would load and warm up the same code anew. */
export async function runGroup(files, env) {
  const scratch = mkdtempSync(join(tmpdir(), 'milk-orders-tests-'));
  const path = join(scratch, 'group.mjs');
  writeFileSync(path, files.map((file) => `import ${JSON.stringify(pathToFileURL(file))};\n`).join(''));
  const args = ['--test', '--test-reporter=spec', `--test-timeout=${GROUP_TIMEOUT_MS}`, path];
  await runNode(args, { env }).finally(() => rmSync(scratch, { recursive: true }));
}
