import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { CountBadge, nameWithCount } from '../display/CountBadge';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** Tabs within a screen. Each of `options` is `{ value, label, badge }`, and `label` names the group. */
export function Segments({ label, options, value, onChange, style }) {
  const accent = useAccent();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={nameWithCount(option.label, option.badge)}
            aria-selected={selected}
            haptic
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, selected && { backgroundColor: accent.color }]}>
              <Text
                variant="label"
                color={selected ? 'onAccent' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.5}
                style={styles.word}
              >
                {option.label}
              </Text>
              <CountBadge count={option.badge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flex: 1, padding: space.xs, borderRadius: radius.button },
  word: { flexShrink: 1 },
  fill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
  },
});
