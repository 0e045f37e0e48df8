import { FlashList } from '@shopify/flash-list';
import { use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { FootClearanceContext } from './footClearance';
import { KEYBOARD_MANNERS } from './keyboard';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

// Left to follow its first row, a list scrolls its search box away, and hides a new row that comes above.
const STAY_PUT = { disabled: true };

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

export function List({ header, footer, empty, onRefresh, loadingMore, joined, ...rest }) {
  const accent = useAccent();
  const refreshControl = useRefreshControl(onRefresh);
  const clearance = use(FootClearanceContext);
  return (
    <FlashList
      keyExtractor={idOf}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty ? <View>{empty}</View> : null}
      ListFooterComponent={
        footer || loadingMore ? (
          <View style={styles.footer}>
            {loadingMore ? <ActivityIndicator aria-label="Loading more" color={accent.color} /> : null}
            {footer}
          </View>
        ) : null
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={STAY_PUT}
      onEndReachedThreshold={1}
      {...KEYBOARD_MANNERS}
      contentContainerStyle={{
        paddingHorizontal: space.gutter,
        paddingTop: space.md,
        paddingBottom: space.gutter + clearance,
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { gap: space.md, paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.md },
});
