// Runs before anything is installed, so it imports only Node's own modules.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const HALF_THE_CORES = Math.ceil(availableParallelism() / 2);

export const inProject = (...parts) => join(fileURLToPath(new URL('../..', import.meta.url)), ...parts);

export const say = (message) => console.error(`\n▸ ${message}`);

/** Every file under a folder of the project, sorted. */
export const filesUnder = (folder) =>
  readdirSync(inProject(folder), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();

/** Runs a program in the project's root with its output shown, and rejects unless it succeeds. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: inProject(),
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${program} ended with ${signal ?? `exit code ${code}`}`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** The npm that started this script. */
export const runNpm = (args, options) => runNode([process.env.npm_execpath, ...args], options);

/** A script's body. A failure is one line and a non-zero exit. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(`error: ${error.message}`);
    process.exit(1);
  }
}
