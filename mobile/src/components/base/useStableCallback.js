import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the newest `callback`, so that what is given it does not re-render. */
export function useStableCallback(callback) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args) => newest.current(...args), []);
}
