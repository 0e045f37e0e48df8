import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button calls `onBack` and goes no further. The latest to ask gets it. */
export function useBackButton(active, onBack) {
  const back = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    const listener = active ? BackHandler.addEventListener('hardwareBackPress', () => back()) : null;
    return () => listener?.remove();
  }, [active]);
}
