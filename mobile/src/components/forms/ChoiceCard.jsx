import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** One large radio button. Put the choices in a View whose role is "radiogroup". */
export function ChoiceCard({ title, subtitle, icon, selected = false, disabled, style, ...rest }) {
  const accent = useAccent();
  const ink = disabled ? 'secondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      haptic
      style={[
        styles.card,
        disabled && styles.disabled,
        selected && { borderColor: accent.color, backgroundColor: accent.tint },
        style,
      ]}
      {...rest}
    >
      {icon ? <Icon name={icon} size={22} color={selected ? 'accent' : ink} /> : null}
      <View style={styles.words}>
        <Text variant="cardTitle" color={ink}>
          {title}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
      {selected ? <Icon name="checkmark-circle" size={18} color="accent" style={styles.tick} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.page },
  words: { flex: 1 },
  tick: { marginLeft: -space.sm },
});
