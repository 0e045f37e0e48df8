import { colors, tones } from '@/constants/theme';
import { useAccent } from './Accent';

/** Takes "accent", the name of one of the theme's colours or tones, or a colour itself. */
export function useColor(name) {
  const accent = useAccent();
  return name === 'accent' ? accent.color : (colors[name] ?? tones[name]?.color ?? name);
}
