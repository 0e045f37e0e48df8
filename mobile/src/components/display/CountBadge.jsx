import { StyleSheet, View } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { Text } from '../base/Text';

const LARGEST = 999;

const shown = (count) => (count > LARGEST ? `${LARGEST}+` : count);

/** The accessible name of a control that may carry a badge. */
export const nameWithCount = (title, count) => (count ? `${title}, ${shown(count)} waiting` : title);

export function CountBadge({ count, style }) {
  return count ? (
    <View style={[styles.badge, style]}>
      <Text variant="tag" color="onAccent" allowFontScaling={false}>
        {shown(count)}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
});
