import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** Calls back once `today` has moved on, but not while the screen is in use: only behind another, or as the app wakes. */
export function useOnNewDay(today, callback) {
  const focused = useIsFocused();
  const [wakes, setWakes] = useState(0);
  const lastDay = useRef(today);

  const check = useEffectEvent(() => {
    if (lastDay.current && today > lastDay.current) callback();
    lastDay.current = today ?? lastDay.current;
  });

  useEffect(() => {
    if (!focused || !lastDay.current) check();
  }, [focused, today]);

  // Through state, so that the check sees the date of the waking.
  useEffect(() => check(), [wakes]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => setWakes((count) => count + 1));
    return () => listener.remove();
  }, []);
}
