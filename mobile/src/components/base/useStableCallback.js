import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function that always calls the newest `callback`, so that a new one has no button drawn again. */
export function useStableCallback(callback) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args) => newest.current(...args), []);
}
