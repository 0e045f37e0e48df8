import { use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { FootClearanceContext } from './footClearance';
import { KEYBOARD_MANNERS } from './keyboard';
import { useRefreshControl } from './useRefreshControl';

export function ScrollBody({ onRefresh, contentStyle, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const clearance = use(FootClearanceContext);
  return (
    <ScrollView
      tabIndex={0}
      refreshControl={refreshControl}
      {...KEYBOARD_MANNERS}
      contentContainerStyle={[styles.content, { paddingBottom: space.gutter + clearance }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
