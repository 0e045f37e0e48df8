import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { relative } from 'node:path';
import { exportApp } from '../lib/expo.js';
import { filesUnder, inProject, say } from '../lib/project.js';
import { finishRelease } from './release.js';

const WEB = inProject('web');
const STAMP = inProject('web/.built-from');

const filesIn = (folder) =>
  readdirSync(inProject(folder), { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => inProject(folder, entry.name));

function sourcesDigest() {
  const files = [
    inProject('package-lock.json'),
    ...['mobile', 'rules'].flatMap(filesIn),
    ...['mobile/src', 'mobile/assets', 'mobile/public', 'rules/planning', 'scripts/web'].flatMap(filesUnder),
  ];
  const hash = createHash('sha256');
  for (const file of files) hash.update(relative(inProject(), file)).update(readFileSync(file));
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** Builds the web app into web/, unless what is there was built from these sources and settings. */
export async function buildWebApp() {
  const digest = sourcesDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  say('Building the web app. The first time, this takes a minute or two.');
  const folder = await exportApp(['web']);
  await finishRelease(folder);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(folder, WEB);
  writeFileSync(STAMP, digest);
}
