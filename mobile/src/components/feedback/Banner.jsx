import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '@/constants/theme';
import { Icon } from '../base/Icon';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useLargeText } from '../base/useLargeText';

const ICONS = {
  notice: 'alert-circle-outline',
  error: 'warning-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  neutral: 'information-circle-outline',
};

/**
 * A message that stays on the screen.
 * @param {object} props
 * @param {'notice' | 'error' | 'info' | 'success' | 'neutral'} [props.kind]
 * @param {{ label: string, onPress: Function }[]} [props.actions] Links under the text. `action` takes one alone.
 * @param {Function} [props.onDismiss] Adds a close button.
 * @param {boolean} [props.flush] Runs from edge to edge, as under the header.
 */
export function Banner({
  kind = 'notice',
  title,
  text,
  icon = ICONS[kind],
  action,
  actions = action ? [action] : [],
  onDismiss,
  flush,
  style,
}) {
  const { color, tint } = tones[kind];
  const hasRoom = !useLargeText();
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: tint, borderColor: `${color}26` },
        flush && styles.flush,
        style,
      ]}
    >
      {icon && hasRoom ? <Icon name={icon} size={18} color={color} style={styles.icon} /> : null}
      <View style={styles.middle}>
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" color={color}>
              {title}
            </Text>
          ) : null}
          {text ? <Text color={color}>{text}</Text> : null}
        </View>
        {actions.length > 0 ? (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <Text variant="strong" color={color} style={styles.link}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        ) : null}
      </View>
      {onDismiss ? (
        <IconButton
          icon="close"
          label="Dismiss"
          size={18}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  flush: { paddingHorizontal: space.gutter, borderRadius: 0, borderWidth: 0, borderBottomWidth: 1 },
  icon: { marginTop: 13 },
  middle: {
    paddingVertical: space.md,
    rowGap: space.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  actions: {
    marginVertical: -space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.xl,
  },
  action: { maxWidth: '100%', paddingVertical: space.md },
  link: { textDecorationLine: 'underline' },
  dismiss: { marginRight: -space.md },
});
