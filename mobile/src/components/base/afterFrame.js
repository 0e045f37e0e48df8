// What need not be in a tap's first frame waits for the next, so that a slow phone answers at once.
import { useEffect, useState } from 'react';

export const afterNextFrame = (work) => requestAnimationFrame(() => setTimeout(work));

/** The value, one frame late. */
export function useAfterFrame(value) {
  const [shown, setShown] = useState(value);
  useEffect(() => {
    afterNextFrame(() => setShown(value));
  }, [value]);
  return shown;
}
