import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN = 360;

/** True on the smallest phones, which are short too. Their height is no guide, since a keyboard can change it. */
export const useNarrowScreen = () => useWindowDimensions().width < NARROW_SCREEN;
