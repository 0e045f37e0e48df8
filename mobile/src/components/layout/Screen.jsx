import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, size, space } from '@/constants/theme';
import { FootClearanceContext } from './footClearance';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

/** Holds the node that every screen shows under its header, such as the Offline banner. */
export const ScreenBannerContext = createContext(null);

export function Screen({
  title,
  back,
  action,
  toolbar,
  scroll,
  onRefresh,
  contentStyle,
  footer,
  floating,
  style,
  children,
}) {
  const banner = use(ScreenBannerContext);
  const insets = useSafeAreaInsets();
  // A tab bar has already made room for the home bar.
  const homeBar = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const belowBody = footer ? 0 : homeBar;
  // The room that a footer leaves for the home bar goes under the keyboard.
  const underKeyboard = homeBar - belowBody;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-underKeyboard}
      style={[styles.screen, style]}
    >
      {title ? <ScreenHeader title={title} back={back} action={action} /> : null}
      {banner ? <View style={title ? null : { paddingTop: insets.top }}>{banner}</View> : null}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.body}>
        <FootClearanceContext value={belowBody + (floating ? size.floatingClearance : 0)}>
          {scroll ? (
            <ScrollBody onRefresh={onRefresh} contentStyle={contentStyle}>
              {children}
            </ScrollBody>
          ) : (
            children
          )}
        </FootClearanceContext>
        {floating ? <View style={[styles.floating, { bottom: belowBody }]}>{floating}</View> : null}
      </View>
      {footer ? <View style={[styles.footer, { paddingBottom: space.md + homeBar }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.md },
  body: { flex: 1 },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  footer: {
    ...shadows.bar,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.card,
  },
});
