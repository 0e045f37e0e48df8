import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { Divider } from './Divider';

/** One row's part of a card that is drawn by a `joined` List, which has no element round all of its rows. */
export function CardSlice({ isFirst, isLast, children }) {
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {isFirst ? null : <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
