import { useTextScale } from './useTextScale';

const LARGEST_BESIDE = 1.3;

/** Whether the text is too large for a phone to show a name and its figures side by side. */
export const useLargeText = () => useTextScale() > LARGEST_BESIDE;
