/** What a row of the outbox or of the notices says to its reader. */
export function contentOf(row) {
  const { title, body, quiet, target } = JSON.parse(row.message);
  return { title, body, quiet, target };
}
