import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FILES } from '@/constants/fontFiles';

preventAutoHideAsync();

/** True once text can be drawn. The splash screen stays until then. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONT_FILES);
  const ready = loaded || error !== null;
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
