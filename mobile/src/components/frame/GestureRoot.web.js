// Only the phone's sheet uses the gesture library.
export { View as GestureRoot } from 'react-native';
