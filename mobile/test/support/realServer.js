import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const COMMAND = join(__dirname, '../../../server/bin/milk-orders.js');

async function serve(DATA_DIR, PORT) {
  const env = { PATH: process.env.PATH, DATA_DIR, PORT, REQUESTS_PER_MINUTE: 1_000_000 };
  const child = spawn(process.execPath, ['--no-opt', COMMAND, 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error('The server did not start')));
    child.stdout.on('data', (text) => {
      const address = /running at (http:\/\/[\d.:]+)/.exec(text)?.[1];
      if (address) resolve(address);
    });
  });
  return { url, kill: () => child.kill('SIGKILL') && exited };
}

/** `milk-orders serve` in a process of its own, on the real clock and a throwaway SQLite database. */
export async function startRealServer() {
  const folder = await mkdtemp(join(tmpdir(), 'milk-orders-'));
  let running = await serve(folder, 0);
  return {
    url: running.url,
    async crashAndRestart() {
      await running.kill();
      running = await serve(folder, new URL(running.url).port);
    },
    async stop() {
      await running.kill();
      await rm(folder, { recursive: true });
    },
  };
}

/** A zone where it is now about midday, so that no test meets midnight or a cut-off. */
export function middayZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
