// A built web app is served by its own server. The address that is set for the phones' release is not for it.
export const serverAddress = () =>
  (__DEV__ && process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '')) || location.origin;
