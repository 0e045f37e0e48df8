import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { useAccent } from './Accent';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A switch. With a `title` it is a whole row, all of which takes the tap. */
export function Toggle({ value, onChange, title, subtitle, icon, left, label = title, disabled, style }) {
  const accent = useAccent();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={subtitle}
      aria-checked={Boolean(value)}
      disabled={disabled}
      haptic
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {icon ? <Icon name={icon} size={22} /> : left}
      {title ? (
        <View style={styles.words}>
          <Text variant="cardTitle">{title}</Text>
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
        </View>
      ) : null}
      <View
        style={[
          styles.track,
          value && [styles.on, { backgroundColor: accent.color }],
          disabled && styles.disabled,
        ]}
      >
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.switchOff },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.4 },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
