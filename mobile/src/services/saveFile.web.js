const KEPT_MS = 60_000;

/** Hands a file to the browser as a download. */
export async function saveFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari asks before it reads the file.
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}
