export const serverAddress = () => process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') || location.origin;
