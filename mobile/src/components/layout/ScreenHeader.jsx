import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/theme';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../base/Text';

const LARGEST_TITLE = 1.5;

export function ScreenHeader({ title, back, action }) {
  const navigation = use(NavigationContext);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {back ? (
        <View style={styles.inner}>
          <IconButton
            icon="arrow-back"
            label="Back"
            onPress={back === true ? () => navigation.goBack() : back}
          />
          <Text
            variant="section"
            role="heading"
            aria-level={1}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGEST_TITLE}
            style={styles.innerTitle}
          >
            {title}
          </Text>
          <View style={styles.innerAction}>{action}</View>
        </View>
      ) : (
        <View style={styles.tab}>
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            maxFontSizeMultiplier={LARGEST_TITLE}
            style={styles.tabTitle}
          >
            {title}
          </Text>
          {action}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  tab: {
    minHeight: size.header,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  tabTitle: { flexShrink: 1 },
  inner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
  },
  innerTitle: { flex: 1 },
  innerAction: { minWidth: size.touch, alignItems: 'flex-end' },
});
