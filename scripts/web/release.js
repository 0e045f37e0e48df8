// Makes a release of what Expo exports: fonts and a logo in the page, the worker's list of files, and packing.
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { inProject } from '../lib/project.js';
import { addFonts } from './fonts.js';

const readJson = (file) => JSON.parse(readFileSync(inProject(file), 'utf8'));

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex').slice(0, 16);

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .sort();

function logoHtml() {
  const { viewBox, drop, shine } = readJson('mobile/src/constants/logo.json');
  const { primaryColor } = readJson('mobile/app.json').expo;
  return `<svg aria-hidden="true" width="96" height="96" viewBox="${viewBox}"><path d="${drop}" fill="${primaryColor}"/><path d="${shine}" fill="none" stroke="white" stroke-width="3.5" stroke-linecap="round"/></svg>`;
}

// Packed once and hard, a file is smaller on a poor signal and costs the server nothing to send.
async function pack(file) {
  const bytes = readFileSync(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export async function finishRelease(folder) {
  const read = (file) => readFileSync(join(folder, file), 'utf8');
  const write = (file, content) => writeFileSync(join(folder, file), content);

  function addAsset(name, bytes) {
    const file = `assets/${hashOf(bytes)}-${name}`;
    write(file, bytes);
    return `/app/${file}`;
  }

  const fonts = await addFonts(addAsset);
  const draft = read('index.html').replace('<!-- fonts -->', fonts).replace('<!-- logo -->', logoHtml());
  const files = filesIn(folder, /^_expo.*\.js$|\.woff2$/).map((file) => `/app/${file}`);
  const id = hashOf(draft + files);
  const html = draft.replace('<!-- release -->', `<meta name="release" content="${id}" />`);
  write('index.html', html);

  const release = { id, page: addAsset('index.html', html), files };
  write('offline-worker.js', `self.release = ${JSON.stringify(release)};\n${read('offline-worker.js')}`);

  await Promise.all(filesIn(folder, /\.(js|html)$/).map((file) => pack(join(folder, file))));
}
