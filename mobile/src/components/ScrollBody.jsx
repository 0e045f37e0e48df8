import { use } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
import { space } from '@/constants/theme';
import { FootClearanceContext } from './footClearance';
import { useRefreshControl } from './useRefreshControl';

// Keeps the field in use clear of a footer that has risen with the keyboard.
const FOOTER_ALLOWANCE = 160;

export function ScrollBody({ onRefresh, contentStyle, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const clearance = use(FootClearanceContext);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      enableResetScrollToCoords={false}
      extraHeight={FOOTER_ALLOWANCE}
      contentContainerStyle={[styles.content, { paddingBottom: space.gutter + clearance }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
