import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { Text } from '../base/Text';

const FIRST_LETTER = /[\p{L}\p{N}]/u;

function initialsOf(name) {
  const letters = name
    .normalize()
    .split(/\s+/)
    .flatMap((word) => word.match(FIRST_LETTER) ?? []);
  return letters.slice(0, 2).join('').toUpperCase() || '?';
}

export function Avatar({ name, size = 40 }) {
  const accent = useAccent();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: accent.tint }]}>
      <Text
        variant="strong"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {initialsOf(name ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
