const replacing = (rows, changed) =>
  rows.map((row) => (row.id === changed.id ? { ...row, ...changed } : row));

const withoutMisfits = (rows, status) => (status ? rows.filter((row) => row.status === status) : rows);

/** A cached answer's data once a connection has changed, so that no screen waits for a second round trip. */
export function withConnectionChange({ endpointName, arg, data }, changed) {
  if (endpointName === 'connection' && arg === changed.id) return { ...data, ...changed };
  if (endpointName === 'connections') {
    const known = data.some((row) => row.id === changed.id);
    return withoutMisfits(known ? replacing(data, changed) : [...data, changed], arg);
  }
  if (endpointName === 'connectionPages') {
    // Only the server knows on which page a newcomer belongs.
    const changePage = (page) => ({
      ...page,
      data: withoutMisfits(replacing(page.data, changed), arg.status),
    });
    return { ...data, pages: data.pages.map(changePage) };
  }
  return data;
}
