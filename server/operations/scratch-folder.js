import { mkdtempSync, rmSync } from 'node:fs';

/** A new private folder whose path starts with `prefix`. It goes at `remove`, or when the process exits. */
export function createScratchFolder(prefix) {
  const path = mkdtempSync(prefix);
  function remove() {
    process.off('exit', remove);
    rmSync(path, { recursive: true, force: true });
  }
  process.on('exit', remove);
  return { path, remove };
}
