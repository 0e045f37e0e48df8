import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { statusLook } from '@/constants/looks';
import { useTone } from '../base/Accent';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** Shows a `status` of `constants/looks.js`, or else the `label`, `icon` and `tone` given. */
export function StatusChip({ status, label, icon, tone, style }) {
  const look = status && statusLook(status);
  const { color, tint } = useTone(tone ?? look?.tone ?? 'neutral');
  const iconName = icon ?? look?.icon;
  return (
    <View style={[styles.chip, { borderColor: color, backgroundColor: tint }, style]}>
      {iconName ? <Icon name={iconName} size={14} color={color} /> : null}
      <Text variant="tag" color={color} style={styles.word}>
        {label ?? look.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  word: { flexShrink: 1 },
});
