// npm run phone [demo]: the server and Expo, both open to the local network.
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import qrcode from 'qrcode';
import { inAppPackage, runExpo } from './lib/expo.js';
import { SERVING, waitForOutput } from './lib/processes.js';
import { inProject, main, say } from './lib/project.js';
import { buildWebApp } from './web/build.js';

const { HOST = '0.0.0.0', PORT = '3000' } = process.env;
const command = process.argv[2] ?? 'serve';

/** This computer as a phone reaches it. Of several networks, Wi-Fi is most likely the one in 192.168. */
function hostForPhones() {
  if (!['0.0.0.0', '::'].includes(HOST)) return HOST;
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0];
}

async function showWebApp(port) {
  const host = hostForPhones();
  if (!host) return say('This computer is on no network, so no phone can reach it.');
  const address = `http://${host}:${port}/app/`;
  say(`The web app needs no install. Scan this with a phone on the same network, or open ${address}`);
  return console.log(await qrcode.toString(address, { type: 'terminal', small: true }));
}

function showExpoGo() {
  const [sdk] = JSON.parse(readFileSync(inAppPackage('expo/package.json'))).version.split('.');
  say(
    `The native app needs Expo Go for SDK ${sdk}. The one in the stores may be for another, and then refuses it.`,
  );
  say(`Android: https://expo.dev/go?sdkVersion=${sdk}&platform=android&device=true`);
  say(`iPhone: choose SDK ${sdk} at https://sign.expo.dev`);
}

await main(async () => {
  if (!['serve', 'demo'].includes(command)) throw new Error('Run "npm run phone" or "npm run phone demo"');
  await buildWebApp();
  const server = spawn(process.execPath, [inProject('server/bin/milk-orders.js'), command], {
    env: { ...process.env, HOST, PORT },
  });
  process.on('exit', () => server.kill());
  server.stdout.pipe(process.stdout);
  const { port } = new URL((await waitForOutput(server, SERVING)).groups.url);
  server.stderr.pipe(process.stderr);
  await showWebApp(port);
  showExpoGo();
  say('Starting Expo. Scan its code with Expo Go.');
  // The demo's sign-ins are for its own server, whatever address mobile/.env gives.
  const address = command === 'demo' ? { EXPO_PUBLIC_API_URL: '' } : {};
  await runExpo(['start', '--lan'], { env: { EXPO_PUBLIC_API_PORT: port, ...address } });
  server.kill();
});
