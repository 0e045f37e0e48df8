import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/display/Logo';
import { Defs, LinearGradient, Rect, Stop, Svg } from '@/components/display/svg';
import { accents, colors, radius, shadows, space } from '@/constants/theme';

const TILE = 128;

/** Its height is fixed, so that the tabs below stay under a finger while their form loads or changes. */
export function SignInArt() {
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.art, { paddingTop: top + space.xxl }]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.sky} />
              <Stop offset="1" stopColor={colors.paleSky} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#sky)" />
        </Svg>
      </View>
      <View style={styles.tile}>
        <Logo size={72} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: {
    alignItems: 'center',
    paddingBottom: radius.hero + space.xxl,
    marginBottom: -radius.hero,
  },
  tile: {
    ...shadows.glow(accents.signedOut.soft),
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero + space.sm,
    backgroundColor: colors.card,
  },
});
