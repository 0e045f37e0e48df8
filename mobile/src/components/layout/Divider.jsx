import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

export function Divider({ style }) {
  return <View style={[styles.line, style]} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: colors.divider } });
