// A phone's store installs and updates the app.
export const WebAppOffers = () => null;
