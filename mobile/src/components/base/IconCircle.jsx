import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/theme';
import { useTone } from './Accent';
import { Icon } from './Icon';

export function IconCircle({ icon, tone }) {
  const { color, tint } = useTone(tone);
  return (
    <View style={[styles.circle, { backgroundColor: tint }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
