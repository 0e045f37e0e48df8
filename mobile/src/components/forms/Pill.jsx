import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** The face of a chip or of a picker's trigger. Whatever holds it takes the touch. */
export function Pill({ title, icon, chevron, selected }) {
  const accent = useAccent();
  const ink = selected ? 'accent' : 'text';
  return (
    <View style={[styles.pill, selected && { borderColor: accent.color, backgroundColor: accent.tint }]}>
      {icon ? <Icon name={icon} size={16} color={ink} /> : null}
      {title ? (
        <Text variant="chip" color={ink} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      {chevron ? <Icon name="chevron-down" size={14} color={ink} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flexShrink: 1 },
});
