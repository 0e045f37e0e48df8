import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sheetStyles, SLIDE_MS } from './sheetStyles';

const CLOSING_DRAG = 60;

/** A browser slides the sheet itself, and so never downloads the phone's gesture and animation libraries. */
export function SheetPanel({ onClose, children }) {
  const insets = useSafeAreaInsets();
  const [drag, setDrag] = useState(null);
  const distance = drag ? Math.max(drag.to - drag.from, 0) : 0;

  function grab({ currentTarget, pointerId, pageY }) {
    currentTarget.setPointerCapture(pointerId);
    setDrag({ from: pageY, to: pageY });
  }

  function release() {
    setDrag(null);
    if (distance > CLOSING_DRAG) onClose();
  }

  return (
    <View style={[sheetStyles.background, styles.panel, { paddingBottom: insets.bottom, top: distance }]}>
      <View
        onPointerDown={grab}
        onPointerMove={({ pageY }) => drag && setDrag({ ...drag, to: pageY })}
        onPointerUp={release}
        onPointerCancel={() => setDrag(null)}
        style={[sheetStyles.handle, styles.handle]}
      >
        <View style={sheetStyles.grip} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '92%',
    marginTop: 'auto',
    animationKeyframes: { from: { transform: 'translateY(100%)' } },
    animationDuration: `${SLIDE_MS}ms`,
    animationTimingFunction: 'ease-out',
  },
  handle: { cursor: 'grab', touchAction: 'none', userSelect: 'none' },
});
