// In a browser, alerts are shown inside the page, which needs nobody's leave.
export const mayAlert = async () => true;

export const askToAlert = mayAlert;
