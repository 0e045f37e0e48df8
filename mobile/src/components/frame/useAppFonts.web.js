/** The page declares the fonts, and does not wait for them: the system's stand in until they come. */
export const useAppFonts = () => true;
