import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../base/useBackButton';

/** Android's back button closes the top layer. */
export function useModalKeys(onClose) {
  useBackButton(true, onClose);

  // A keyboard left open by the screen below would cover the layer.
  useEffect(() => Keyboard.dismiss(), []);

  return {};
}
