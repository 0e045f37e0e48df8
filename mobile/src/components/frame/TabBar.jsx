import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { TabButton } from './TabButton';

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
});
