import * as SecureStore from 'expo-secure-store';

// The queue is also sent in the background, while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = async (name) => JSON.parse(await SecureStore.getItemAsync(name, OPTIONS));

export const writeSecret = (name, value) => SecureStore.setItemAsync(name, JSON.stringify(value), OPTIONS);

export const removeSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
