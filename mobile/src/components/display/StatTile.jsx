import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { useTone } from '../base/Accent';
import { Card } from '../layout/Card';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** A `value` over its `title`, in one of the theme's tones. With `onPress` it is a button. */
export function StatTile({ title, value, icon, tone, onPress, style, ...rest }) {
  const { color } = useTone(tone);
  return (
    <Card
      onPress={onPress}
      {...(onPress && { label: `${title}: ${value}` })}
      style={[styles.tile, { borderLeftColor: color }, style]}
      {...rest}
    >
      <View style={[styles.square, { backgroundColor: color }]}>
        <Icon name={icon} color="onAccent" />
      </View>
      <View style={styles.words}>
        <Text variant="meta">{title}</Text>
        <Text variant="total">{value}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.button,
    borderWidth: 0,
    borderLeftWidth: 4,
  },
  square: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  words: { flex: 1, flexDirection: 'column-reverse', marginRight: -space.sm },
});
