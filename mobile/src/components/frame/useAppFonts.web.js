import { FontDisplay, useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/fontFiles';

const SWAPPING_FONTS = Object.fromEntries(
  Object.entries(FONT_FILES).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
);

/** On a poor signal the page does not wait for its fonts: the system's stand in until they come. */
export function useAppFonts() {
  useFonts(SWAPPING_FONTS);
  return true;
}
