import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';

export const SLIDE_MS = 200;

export const sheetStyles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: space.sm },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.strongBorder },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
