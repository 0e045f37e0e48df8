import { useWindowDimensions } from 'react-native';

/** How much larger than usual the phone's owner has set the text, from 1 to 2. */
export const useTextScale = () => Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
