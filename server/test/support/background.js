import { BACKGROUND_WORK } from '../../server.js';
import { startStandingOrderJob } from '../../standing-orders/job.js';

/** The job runs on each real minute, at any point in a test. A test that needs it calls `runStandingOrders`. */
export const WITHOUT_THE_JOB = BACKGROUND_WORK.filter((start) => start !== startStandingOrderJob);
