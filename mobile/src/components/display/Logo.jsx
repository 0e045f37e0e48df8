import logo from '@/constants/logo.json';
import { accents, colors } from '@/constants/theme';
import { Path, Svg } from './svg';

export function Logo({ size = 64, color = accents.signedOut.color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={logo.viewBox}>
      <Path d={logo.drop} fill={color} />
      <Path d={logo.shine} fill="none" stroke={colors.onAccent} strokeWidth={3.5} strokeLinecap="round" />
    </Svg>
  );
}
