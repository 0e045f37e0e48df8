/** A browser cannot raise an alert once its page is closed. */
export const HAS_LOCAL_ALERTS = false;

export const setLocalAlerts = async () => {};
