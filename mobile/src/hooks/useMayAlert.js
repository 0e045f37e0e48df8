import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { mayAlert } from '@/services/alertPermission';

/** Whether the system lets the app show alerts; undefined until known. It follows a visit to Settings. */
export function useMayAlert() {
  const [allowed, setAllowed] = useState();
  useEffect(() => {
    const check = () => mayAlert().then(setAllowed);
    check();
    const visibility = AppState.addEventListener('change', check);
    return () => visibility.remove();
  }, []);
  return allowed;
}
