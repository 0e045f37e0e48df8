import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** What was typed, trimmed, once the typing pauses: for searches that ask the server. */
export function useSettledText(typed) {
  const [settled, setSettled] = useState(typed.trim());
  useEffect(() => {
    const timer = setTimeout(setSettled, TYPING_PAUSE_MS, typed.trim());
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}
