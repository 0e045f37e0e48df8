import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/theme';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';

/** An icon alone. It needs a `label` for screen readers. */
export function IconButton({ icon, color, size = 24, outlined, disabled, style, ...rest }) {
  return (
    <Touchable disabled={disabled} style={[styles.button, outlined && styles.outlined, style]} {...rest}>
      <Icon name={icon} size={outlined ? 20 : size} color={disabled ? 'strongBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.round },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
});
