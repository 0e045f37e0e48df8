import { Platform, StyleSheet, View } from 'react-native';
import { radius, size } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { useFocus } from '../forms/useFocus';

/** Shows `children`, and lays over them, unseen, the platform's control that `renderControl` makes. */
export function UnseenControl({ renderControl, style, children }) {
  const accent = useAccent();
  const [focused, focusHandlers] = useFocus();
  return (
    <View style={[styles.box, style, focused && [styles.ring, { outlineColor: accent.color }]]}>
      {children}
      {renderControl({ ...focusHandlers, style: COVER })}
    </View>
  );
}

// A plain object, since a browser's own elements take it too. TalkBack skips what is fully transparent.
const COVER = {
  position: 'absolute',
  top: 0,
  left: 0,
  ...Platform.select({
    web: { width: '100%', height: '100%', boxSizing: 'border-box', opacity: 0, cursor: 'pointer' },
    // On a phone, 100% can be the height of the whole row, which would cover the control beneath.
    default: { right: 0, bottom: 0, opacity: 0.01 },
  }),
};

const styles = StyleSheet.create({
  box: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center', borderRadius: radius.button },
  ring: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: 1 },
});
