import { StyleSheet } from 'react-native';
import { radius } from '@/constants/theme';
import { Pill } from './Pill';
import { Touchable } from '../base/Touchable';

/** A chip that is `selected` or not. With an `icon` and no `title`, it needs a `label`. */
export function FilterChip({ title, icon, chevron, selected, style, ...rest }) {
  return (
    <Touchable
      haptic
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.chip, style]}
      {...rest}
    >
      <Pill title={title} icon={icon} chevron={chevron} selected={selected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '100%', borderRadius: radius.round } });
