import { createContext, use } from 'react';

/** A QuantityList's lines by item id. They go past the list, so that a step has nothing measured again. */
export const ChosenLinesContext = createContext(null);

export const useChosenLines = () => use(ChosenLinesContext);
