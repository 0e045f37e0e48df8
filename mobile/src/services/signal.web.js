export function watchSignal(onChange) {
  const watch = new AbortController();
  for (const event of ['online', 'offline']) {
    addEventListener(event, () => onChange(navigator.onLine), { signal: watch.signal });
  }
  return () => watch.abort();
}
