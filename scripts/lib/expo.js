import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { HALF_THE_CORES, inProject, runNode } from './project.js';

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
