// One process holds the servers of all this worker's test files, since loading the code costs ten times a start.
const { fork } = require('node:child_process');
const { once } = require('node:events');
const { pathToFileURL } = require('node:url');

const LIGHT_HASHES = pathToFileURL(require.resolve('../../../server/test/support/light-hashes.js'));

let host;

function startHost() {
  const child = fork(require.resolve('./serverProcess.mjs'), {
    env: { LONG_TESTS: process.env.LONG_TESTS },
    execArgv: [`--import=${LIGHT_HASHES}`],
  });
  child.unref();
  child.channel.unref();
  return { child, exited: once(child, 'exit').finally(() => (host = undefined)) };
}

async function ask(message) {
  host ??= startHost();
  const { child, exited } = host;
  child.send(message);
  const died = exited.then(() => Promise.reject(new Error("The server's process ended")));
  const [answer] = await Promise.race([once(child, 'message'), died]);
  return answer;
}

module.exports = {
  /** Resolves to `{ url }`. */
  start: (settings) => ask({ settings }),
  stop: () => ask({}),
  kill: () => host.child.kill('SIGKILL') && host.exited,
};
