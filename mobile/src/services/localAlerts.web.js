/** A browser cannot raise an alert once its page is closed. */
export const setLocalAlerts = async () => {};
