import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { HALF_THE_CORES, filesUnder, inProject, runNode, say } from './project.js';

const WEB = inProject('web');
const STAMP = inProject('web/.built-from');

/** Babel makes much short-lived garbage, which V8 collects sooner and dearer in its default 16 MB. */
export const BABEL_NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

/** The path of a file in one of the app's packages. */
export const inAppPackage = (file) => createRequire(inProject('mobile/package.json')).resolve(file);

export const runExpo = (args, { env, ...options }) =>
  runNode([inAppPackage('expo/bin/cli'), ...args], {
    cwd: inProject('mobile'),
    env: { EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

/** Exports the app for those platforms, and returns the folder that holds it. */
export async function exportApp(platforms, { flags = [], workers = HALF_THE_CORES, env } = {}) {
  const folder = inProject('mobile/.expo', `export-${platforms.join('-')}`);
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformFlags, `--max-workers=${workers}`, '--output-dir', folder, ...flags], {
    env: { EXPO_OFFLINE: '1', NODE_OPTIONS: BABEL_NODE_OPTIONS, ...env },
    // "npm pack" gives its tarball's name on standard output, so nothing else may go there.
    stdio: ['ignore', process.stderr, process.stderr],
  });
  return folder;
}

/** The bytes of one platform's bundle and assets in an export. */
export function exportedSize(folder, platform) {
  const { bundle, assets } = JSON.parse(readFileSync(join(folder, 'metadata.json'))).fileMetadata[platform];
  const files = [bundle, ...new Set(assets.map(({ path }) => path))];
  return files.reduce((sum, file) => sum + statSync(join(folder, file)).size, 0);
}

const filesIn = (folder) =>
  readdirSync(inProject(folder), { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => inProject(folder, entry.name));

function sourcesDigest() {
  const files = [
    inProject('package-lock.json'),
    ...['mobile', 'rules'].flatMap(filesIn),
    ...['mobile/src', 'mobile/assets', 'mobile/public'].flatMap(filesUnder),
  ];
  const hash = createHash('sha256');
  for (const file of files) hash.update(relative(inProject(), file)).update(readFileSync(file));
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

// Packed once and hard, the script is smaller on a poor signal and costs the server nothing to send.
function packScripts(folder) {
  for (const file of filesUnder(relative(inProject(), join(folder, '_expo')))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

/** Builds the web app into web/, unless what is there was built from these sources and settings. */
export async function buildWebApp() {
  const digest = sourcesDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  say('Building the web app. The first time, this takes a minute or two.');
  const folder = await exportApp(['web']);
  packScripts(folder);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(folder, WEB);
  writeFileSync(STAMP, digest);
}
