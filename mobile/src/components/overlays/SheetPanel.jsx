import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import { sheetStyles, SLIDE_MS } from './sheetStyles';

const SLIDE = { duration: SLIDE_MS };

// The library's own background and handle each announce themselves as a slider.
const Background = ({ style }) => <View style={[style, sheetStyles.background]} />;
const Handle = () => (
  <View style={sheetStyles.handle}>
    <View style={sheetStyles.grip} />
  </View>
);

export function SheetPanel({ onClose, draggable = true, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();

  // `onClose` may decide to keep the sheet (say, while it saves), so it is raised again.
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
        contentContainerStyle={[sheetStyles.content, { paddingBottom: space.lg + insets.bottom }]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
