import { selectionAsync } from 'expo-haptics';

export function tick() {
  // Some phones have no motor, and a choice must work without one.
  selectionAsync().catch(() => {});
}
