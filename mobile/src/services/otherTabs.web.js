/** Calls back with the key of whatever another tab stores or removes. Returns a way to stop. */
export function watchOtherTabs(onChange) {
  const listener = (event) => onChange(event.key ?? '');
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
