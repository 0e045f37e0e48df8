import { createContext, use } from 'react';
import { accents, colors, tones } from '@/constants/theme';

const AccentContext = createContext(accents.signedOut);

export function AccentProvider({ role, children }) {
  return <AccentContext value={accents[role ?? 'signedOut']}>{children}</AccentContext>;
}

export const useAccent = () => use(AccentContext);

/** The `{ color, tint }` of one of the theme's tones, or of the accent when none is named. */
export function useTone(name) {
  const accent = useAccent();
  return tones[name] ?? accent;
}

/** Takes "accent", the name of one of the theme's colours or tones, or a colour itself. */
export function useColor(name) {
  const accent = useAccent();
  return name === 'accent' ? accent.color : (colors[name] ?? tones[name]?.color ?? name);
}
