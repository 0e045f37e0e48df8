import { Text as NativeText, StyleSheet } from 'react-native';
import { type } from '@/constants/theme';
import { useColor } from './Accent';

const QUIET_VARIANTS = ['meta', 'caption'];

/** `variant` names one of the theme's `type` styles, and `color` is what `useColor` takes. */
export function Text({ variant = 'body', color, align, style, ...rest }) {
  const ink = useColor(color ?? (QUIET_VARIANTS.includes(variant) ? 'secondary' : 'text'));
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: ink, textAlign: align }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...type });
