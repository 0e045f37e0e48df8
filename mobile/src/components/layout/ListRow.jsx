import { StyleSheet, View } from 'react-native';
import { mainPart, space } from '@/constants/theme';
import { Icon } from '../base/Icon';
import { IconCircle } from '../base/IconCircle';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useLargeText } from '../base/useLargeText';
import { useTextScale } from '../base/useTextScale';

const NARROWEST_WORDS = 116;

/**
 * A row of a Card, and a button when it has `onPress`. From the left: `icon` in a circle of `tone` (or else
 * `left`), then `title` over `subtitle` and `children`, then `right` and a `chevron`.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  left,
  right,
  chevron,
  onPress,
  style,
  children,
  ...rest
}) {
  const flexBasis = NARROWEST_WORDS * useTextScale();
  // Large text needs the picture's room, or its words break in two.
  const hasRoom = !useLargeText();
  const Box = onPress ? Touchable : View;
  return (
    <Box style={[styles.row, style]} {...(onPress && { onPress })} {...rest}>
      {hasRoom && (icon ? <IconCircle icon={icon} tone={tone} /> : left)}
      <View style={styles.middle}>
        <View style={[mainPart, { flexBasis }]}>
          {typeof title === 'string' ? <Text variant="cardTitle">{title}</Text> : title}
          {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
          {children}
        </View>
        {right}
      </View>
      {chevron ? <Icon name="chevron-forward" size={18} color="secondary" /> : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
