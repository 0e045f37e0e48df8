import { View } from 'react-native';
import { useColor } from './Accent';
import { Glyph } from './Glyph';

/** Decoration, unless it has a `label`. */
export function Icon({ name, size = 20, color = 'text', label, style }) {
  const ink = useColor(color);
  const meaning = label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
  return (
    <View style={[{ width: size, height: size }, style]} {...meaning}>
      <Glyph name={name} size={size} color={ink} />
    </View>
  );
}
