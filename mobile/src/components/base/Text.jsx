import { Text as NativeText, StyleSheet } from 'react-native';
import { type } from '@/constants/theme';
import { useColor } from './useColor';

const QUIET_VARIANTS = ['meta', 'caption'];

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
