import { StyleSheet, View } from 'react-native';
import { colors, mainPart, radius, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useLargeText } from '../base/useLargeText';
import { useTextScale } from '../base/useTextScale';

const NARROWEST_WORDS = 104;

/** A switch. With a `title` it is a whole row, all of which takes the tap. */
export function Toggle({ value, onChange, title, subtitle, icon, left, label = title, disabled, style }) {
  const accent = useAccent();
  const hasRoom = !useLargeText();
  const flexBasis = NARROWEST_WORDS * useTextScale();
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
      {hasRoom && (icon ? <Icon name={icon} size={22} /> : left)}
      {title ? (
        <View style={[mainPart, { flexBasis }]}>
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingVertical: space.sm,
  },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.switchOff },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.4 },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
