import { create } from 'qrcode';
import { Path, Svg } from '@/components/display/svg';
import { colors } from '@/constants/theme';

/** One path for all the dark squares, so that no seams show between them. */
const outlineOf = ({ data, size }) =>
  Array.from(data, (isDark, place) =>
    isDark ? `M${place % size} ${Math.floor(place / size)}h1v1h-1z` : '',
  ).join('');

// Drawn here because react-native-qrcode-svg brings a whole CSS parser into the app.
export function QrCode({ text, size }) {
  const { modules } = create(text);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={outlineOf(modules)} fill={colors.text} />
    </Svg>
  );
}
