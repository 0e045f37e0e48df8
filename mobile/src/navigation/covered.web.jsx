// React Navigation takes a covered screen out of a page's layout. Its list then measures every row as empty and
// loses its place. So covered screens stay laid out, and are only made invisible.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

export const STACK_OPTIONS = { presentation: 'transparentModal' };
export const TABS_PROPS = { detachInactiveScreens: false };

export function Covered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: { visibility: 'hidden' } });
