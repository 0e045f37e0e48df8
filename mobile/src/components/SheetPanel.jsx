import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const SLIDE = { duration: 200 };

// The library's own background and handle each announce themselves as a slider.
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

export function SheetPanel({ title, onClose, draggable = true, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();

  // If the owner keeps the sheet (say, while it saves), it must come back up.
  function draggedAway() {
    onClose();
    sheet.current?.expand();
  }

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      animationConfigs={SLIDE}
      topInset={insets.top + size.touch}
      enablePanDownToClose
      enableContentPanningGesture={draggable}
      keyboardBlurBehavior="restore"
      onClose={draggedAway}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: space.lg + insets.bottom }]}
      >
        {title ? (
          <Row style={styles.heading}>
            <Text variant="section" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="secondary" size={22} onPress={onClose} />
          </Row>
        ) : null}
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: space.sm },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.strongBorder },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  heading: { marginRight: -10, marginBottom: -space.xs },
  title: { flex: 1 },
});
