import * as Notifications from 'expo-notifications';

/** Asks for leave to show alerts unless the phone has decided already, and resolves to whether it is given. */
export const askToAlert = async () => (await Notifications.requestPermissionsAsync()).granted;
