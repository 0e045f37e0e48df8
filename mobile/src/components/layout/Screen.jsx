import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, space } from '@/constants/theme';
import { KEYBOARD_PROPS } from './keyboard';
import { ScreenHeader } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** Holds the node that every screen shows under its header, such as the Offline banner. */
export const ScreenBannerContext = createContext(null);

/** The room that a Screen's scrolling content leaves at its end, for the home bar. */
export const BottomClearanceContext = createContext(0);

/** Holds the toast of the moment, or null. */
export const MessageContext = createContext(null);

const WhileFocused = ({ children }) => (useIsFocused() ? children : null);

/** A toast takes its room from the end of the body, so it covers nothing, and no button moves. */
function MessageRoom({ clearance }) {
  const message = use(MessageContext);
  if (!message) return null;
  const room = <View style={{ paddingBottom: clearance }}>{message}</View>;
  return use(NavigationContext) ? <WhileFocused>{room}</WhileFocused> : room;
}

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
        <BottomClearanceContext value={belowBody}>
          {scroll ? (
            <ScrollBody onRefresh={onRefresh} contentStyle={contentStyle}>
              {children}
            </ScrollBody>
          ) : (
            children
          )}
        </BottomClearanceContext>
      </View>
      <MessageRoom clearance={belowBody} />
      {footer ? <View style={[styles.footer, { paddingBottom: space.md + homeBar }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.md },
  body: { flex: 1 },
  footer: {
    ...shadows.bar,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
