import { useSaved } from './useSaved';

/** How many minutes before the cut-off the shop is reminded on this device; undefined when it is not. */
export const useReminderLead = () => useSaved('reminder lead');
