import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { useAccent } from './Accent';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LARGEST_BADGE = 99;

export function TabButton({ title, icon, badge, selected, boxed, onPress }) {
  const accent = useAccent();
  const ink = selected ? 'accent' : 'inactive';
  const filled = boxed && selected;
  return (
    <Touchable
      role="tab"
      label={badge ? `${title}, ${badge} waiting` : title}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, boxed && styles.box, filled && { backgroundColor: accent.color }]}>
        <Icon
          name={selected ? icon : `${icon}-outline`}
          size={boxed ? 22 : 24}
          color={filled ? 'onAccent' : ink}
        />
        {badge ? (
          <View style={styles.badge}>
            <Text variant="tag" color="onAccent" allowFontScaling={false} numberOfLines={1}>
              {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text variant="tag" color={ink} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Sized from their labels, so that "Dashboard" fits beside four others at 320 points.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6, paddingHorizontal: 2 },
  icon: { width: size.touch, height: 32, alignItems: 'center', justifyContent: 'center' },
  box: { height: size.touch, borderRadius: radius.button },
  badge: {
    position: 'absolute',
    top: -2,
    right: -space.xs,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
