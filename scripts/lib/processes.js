import { once } from 'node:events';
import { createServer } from 'node:net';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** The line in which `serve` and `demo` give their address. */
export const SERVING = / is (?:running )?at (?<url>http:\/\/[^/\s]+)[/\s]/;

/** Resolves to the match once a child has printed `pattern`. Rejects with its output if it ends first. */
export function waitForOutput(child, pattern) {
  return new Promise((resolve, reject) => {
    let output = '';
    let match = null;
    // Reading goes on after the match, or the child would block on a full pipe.
    function read(chunk) {
      if (match) return;
      output += chunk;
      match = pattern.exec(output);
      if (match) resolve(match);
    }
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('error', reject);
    child.on('close', () => reject(new Error(`${child.spawnfile} ended early:\n${output}`)));
  });
}
