import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The real server in another process, on the real clock and a throwaway SQLite database. */
export async function startRealServer(settings) {
  const { serverHost } = globalThis;
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'milk-orders-'));
  const serve = (PORT) => serverHost.start({ DATA_DIR, PORT, REQUESTS_PER_MINUTE: 1_000_000, ...settings });
  const { url } = await serve(0);
  return {
    url,
    async crashAndRestart() {
      await serverHost.kill();
      await serve(new URL(url).port);
    },
    async stop() {
      await serverHost.stop();
      await rm(DATA_DIR, { recursive: true });
    },
  };
}

/** A zone where it is now about midday, so that no test meets midnight or a cut-off. */
export function middayZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
