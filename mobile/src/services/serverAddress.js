import Constants from 'expo-constants';

// During development the server runs on the computer that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const serverAddress = () =>
  process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ||
  `http://${developmentHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
