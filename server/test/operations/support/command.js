import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { SERVING, waitForOutput } from '../../../../scripts/lib/processes.js';

const BIN = fileURLToPath(new URL('../../../bin/milk-orders.js', import.meta.url));

/** `milk-orders` in a process of its own, with only the given settings. `fileLimitKb` caps each file it writes. */
function spawnCommand(args, settings, { fileLimitKb } = {}) {
  const env = { PORT: 0, REQUESTS_PER_MINUTE: 1_000_000, ...settings };
  // Without V8's optimiser it starts sooner.
  const command = [process.execPath, '--no-opt', BIN, ...args];
  // A POSIX shell counts in blocks of 512 bytes.
  if (fileLimitKb) command.unshift('/bin/sh', '-c', `ulimit -f ${fileLimitKb * 2} && exec "$@"`, 'sh');
  return spawn(command[0], command.slice(1), { env });
}

export async function runCommand(args, settings, options) {
  const child = spawnCommand(args, settings, options);
  const [[code], stdout, stderr] = await Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]);
  return { code, stdout, stderr };
}

/** A command that serves, once it has printed its address. */
export async function serveInChild(settings, { command = 'serve', ...options } = {}) {
  const child = spawnCommand([command], settings, options);
  const ended = once(child, 'exit');
  const { groups, input: output } = await waitForOutput(child, SERVING);
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url: groups.url, output, stop };
}
