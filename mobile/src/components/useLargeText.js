import { useWindowDimensions } from 'react-native';

const LARGEST_BESIDE = 1.3;

/** Whether the text is too large for a phone to show a name and its figures side by side. */
export const useLargeText = () => useWindowDimensions().fontScale > LARGEST_BESIDE;
