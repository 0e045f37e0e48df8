import { createContext } from 'react';

/** The room that a Screen's scrolling content leaves at its end, for the home bar and a floating button. */
export const FootClearanceContext = createContext(0);
