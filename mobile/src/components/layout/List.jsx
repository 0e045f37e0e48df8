import { FlashList } from '@shopify/flash-list';
import { use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { BottomClearanceContext } from './Screen';
import { KEYBOARD_PROPS } from './keyboard';
import { ListCell } from './ListCell';
import { useRefreshControl } from './useRefreshControl';

// By default FlashList holds its first row still, which scrolls the search box away and hides rows added above.
const NO_SCROLL_ANCHOR = { disabled: true };

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

/**
 * A Screen's body for any number of rows, keyed by `id`. Other props go to FlashList.
 * `header` and `footer` scroll with the rows, `empty` shows when there are none, `loadingMore` adds a spinner
 * at the end, and `joined` leaves out the gap between rows.
 */
export function List({ header, footer, empty, onRefresh, loadingMore, joined, ...rest }) {
  const accent = useAccent();
  const refreshControl = useRefreshControl(onRefresh);
  const clearance = use(BottomClearanceContext);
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
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onEndReachedThreshold={1}
      {...KEYBOARD_PROPS}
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
