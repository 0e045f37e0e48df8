// npm run phone [demo]: the server and Expo, both open to the local network.
import { spawn } from 'node:child_process';
import { runExpo } from './lib/expo.js';
import { SERVING, waitForOutput } from './lib/processes.js';
import { inProject, main, say } from './lib/project.js';

const { HOST = '0.0.0.0', PORT = '3000' } = process.env;
const command = process.argv[2] ?? 'serve';

await main(async () => {
  if (!['serve', 'demo'].includes(command)) throw new Error('Run "npm run phone" or "npm run phone demo"');
  const server = spawn(process.execPath, [inProject('server/bin/milk-orders.js'), command], {
    env: { ...process.env, HOST, PORT },
  });
  process.on('exit', () => server.kill());
  server.stdout.pipe(process.stdout);
  await waitForOutput(server, SERVING);
  server.stderr.pipe(process.stderr);
  say('Starting Expo. Scan its code with Expo Go, on a phone on the same network.');
  // The demo's sign-ins are for its own server, whatever address mobile/.env gives.
  const address = command === 'demo' ? { EXPO_PUBLIC_API_URL: '' } : {};
  await runExpo(['start', '--lan'], { env: { EXPO_PUBLIC_API_PORT: PORT, ...address } });
  server.kill();
});
