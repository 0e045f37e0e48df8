import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { CountBadge, nameWithCount } from '../display/CountBadge';

function TabButton({ title, icon, badge, selected, boxed, onPress }) {
  const accent = useAccent();
  const ink = selected ? 'accent' : 'inactive';
  const filled = boxed && selected;
  return (
    <Touchable
      role="tab"
      label={nameWithCount(title, badge)}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, boxed && styles.even]}
    >
      <View style={[styles.icon, boxed && styles.box, filled && { backgroundColor: accent.color }]}>
        <Icon
          name={selected ? icon : `${icon}-outline`}
          size={boxed ? 22 : 24}
          color={filled ? 'onAccent' : ink}
        />
      </View>
      <Text variant="tag" color={ink} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

/** The `tabBar` of a bottom-tabs navigator. Each screen's options give `title`, `icon` and `tabBarBadge`. */
export function TabBar({ role, state, descriptors, navigation, insets }) {
  const boxed = role === 'retailer';

  function open(route, selected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!selected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, boxed && styles.boxed, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, icon, tabBarBadge } = descriptors[route.key].options;
        const selected = index === state.index;
        return (
          <TabButton
            key={route.key}
            title={title}
            icon={icon}
            badge={tabBarBadge}
            selected={selected}
            boxed={boxed}
            onPress={() => open(route, selected)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  boxed: { backgroundColor: colors.field },
  // Sized from their labels, so that "Dashboard" fits beside four others at 320 points.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 6, paddingHorizontal: 2 },
  even: { flexBasis: 0 },
  icon: { width: size.touch, height: 32, alignItems: 'center', justifyContent: 'center' },
  box: { height: size.touch, borderRadius: radius.button },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: 2 },
});
