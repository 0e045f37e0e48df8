import { StyleSheet } from 'react-native';
import { colors, fonts, size, type } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { PlatformInput } from './PlatformInput';

/** Bare typing, for the kit's fields to put a box around. */
export function Input({ style, ...rest }) {
  const accent = useAccent();
  return (
    <PlatformInput
      placeholderTextColor={colors.secondary}
      cursorColor={accent.color}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...fonts.regular,
    fontSize: type.large.fontSize,
    color: colors.text,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    padding: 0,
  },
});
