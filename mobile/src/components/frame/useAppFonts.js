import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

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
