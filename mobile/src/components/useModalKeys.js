import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Android's back button closes the layer. The newest listener is asked first, so the top one goes. */
export function useModalKeys(onClose) {
  const close = useEffectEvent(() => onClose());
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);

  // A keyboard left open by the screen below would cover the layer.
  useEffect(() => Keyboard.dismiss(), []);

  return {};
}
