import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, size, space } from '@/constants/theme';
import { KEYBOARD_PROPS } from './keyboard';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** Holds the node that every screen shows under its header, such as the Offline banner. */
export const ScreenBannerContext = createContext(null);

/** The room that a Screen's scrolling content leaves at its end, for the home bar and a floating button. */
export const BottomClearanceContext = createContext(0);

function ScrollBody({ onRefresh, contentStyle, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const clearance = use(BottomClearanceContext);
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      {...KEYBOARD_PROPS}
      contentContainerStyle={[styles.content, { paddingBottom: space.gutter + clearance }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The frame of every screen: header, banner, body and footer, clear of the keyboard and the system's bars.
 * @param {object} props
 * @param {string} [props.title] Without one there is no header.
 * @param {boolean | Function} [props.back] Shows Back. A function replaces going back.
 * @param {ReactNode} [props.action] At the right of the header.
 * @param {ReactNode} [props.toolbar] Stays in place above the body.
 * @param {boolean} [props.scroll] Scrolls `children`. Leave it off round a List.
 * @param {Function} [props.onRefresh] With `scroll`, adds pull to refresh.
 * @param {ReactNode} [props.footer] Stays in place below the body, and rises with the keyboard.
 * @param {ReactNode} [props.floating] A FloatingButton, which the body leaves room for.
 */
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
  // An open keyboard covers the home bar, so the footer's padding for it may go behind the keyboard.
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
        <BottomClearanceContext value={belowBody + (floating ? size.floatingClearance : 0)}>
          {scroll ? (
            <ScrollBody onRefresh={onRefresh} contentStyle={contentStyle}>
              {children}
            </ScrollBody>
          ) : (
            children
          )}
        </BottomClearanceContext>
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
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
