import { useTextScale } from '@/components/useTextScale';

const LARGE_FROM = 1.3;

/** Whether text is so large that a screen should leave out what it can spare. */
export const useIsTextLarge = () => useTextScale() > LARGE_FROM;
