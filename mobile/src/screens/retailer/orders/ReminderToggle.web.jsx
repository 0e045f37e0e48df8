/** A browser cannot raise a reminder once its page is closed. */
export const ReminderToggle = () => null;
