// Installs the packages when node_modules does not match the lock file.
import { existsSync, readFileSync } from 'node:fs';
import { inProject, main, runNpm, say } from './lib/project.js';

const packagesIn = (file) =>
  existsSync(inProject(file)) ? JSON.parse(readFileSync(inProject(file))).packages : {};

function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) => path === '' || optional || installed[path]?.version === version,
  );
}

await main(async () => {
  if (isInstalled()) return;
  say('Installing packages. The first time, this takes a few minutes.');
  await runNpm(['ci', '--include=dev', '--no-audit', '--no-fund']);
});
