// In a browser, alerts are shown inside the page, which needs no permission.
export const mayAlert = async () => true;

export const askToAlert = mayAlert;
