import { v7 } from 'uuid';

/** Ids sort by their time of making, which keeps indexes compact and pages stable. */
export const newId = () => v7();
