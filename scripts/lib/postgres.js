import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';
import { freePort, waitForOutput } from './processes.js';

// Debian and Ubuntu keep the server's programs off the PATH.
const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs: POSTGRES_BIN, or the one found. Undefined when there is none. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort((a, b) => b - a) : [];
  const initdb = ['initdb', ...versions.map((version) => join(DEBIAN_FOLDER, version, 'bin/initdb'))]
    .map((place) => which.sync(place, { nothrow: true }))
    .find(Boolean);
  return process.env.POSTGRES_BIN || (initdb && dirname(realpathSync(initdb)));
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/**
 * A throwaway PostgreSQL cluster on a free loopback port. `halt` and `resume` keep its data; `stop` removes it.
 * Unless it is `durable` it skips syncing to disk, which only a power cut would show.
 */
export async function startCluster({ durable = false } = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL was not found. Install it, or set POSTGRES_BIN.');
  const owner = clusterOwner();
  const folder = mkdtempSync(join(tmpdir(), 'milk-orders-postgres-'));
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  if (owner.uid) chownSync(join(folder, 'password'), owner.uid, owner.gid);
  const initFlags = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8'];
  await promisify(execFile)(join(programs, 'initdb'), ['data', '--no-sync', ...initFlags], options);

  const port = await freePort();
  const settings = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', max_connections: 200 };
  const flags = Object.entries({ ...settings, fsync: durable }).map(([name, value]) => `--${name}=${value}`);
  let server;

  async function resume() {
    server = spawn(join(programs, 'postgres'), ['-D', 'data', ...flags], options);
    await waitForOutput(server, /ready to accept connections/);
  }

  /** SIGINT is an orderly shutdown. SIGQUIT is a crash, from which the next start must recover. */
  async function halt(signal = 'SIGINT') {
    if (server.kill(signal)) await once(server, 'exit');
  }

  function discard() {
    process.off('exit', discard);
    server.kill('SIGQUIT');
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  process.on('exit', discard);
  await resume();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return { url, halt, resume, stop: () => halt('SIGQUIT').then(discard) };
}
