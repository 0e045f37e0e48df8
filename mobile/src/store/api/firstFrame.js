import { createContext } from 'react';

/** True until the app's first screen is drawn. Meanwhile a kept answer is shown without being fetched again. */
export const BeforeFirstFrameContext = createContext(false);
