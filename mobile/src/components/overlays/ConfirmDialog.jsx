import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, size, space } from '@/constants/theme';
import { Button } from '../buttons/Button';
import { ModalFrame } from './ModalFrame';
import { Text } from '../base/Text';

export function ConfirmDialog({ title, message, content, choices, cancelLabel = 'Go back', onAnswer }) {
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} onClose={() => onAnswer(null)} centred>
      <View style={[styles.above, { minHeight: insets.top + space.xxl }]} />
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="secondary">{message}</Text> : null}
          {content}
          <View style={styles.choices}>
            {choices.map(({ label, value = true, variant }, place) => (
              <Button
                key={label}
                title={label}
                variant={variant ?? (place === 0 ? 'primary' : 'outline')}
                onPress={() => onAnswer(value)}
              />
            ))}
            {cancelLabel ? (
              <Button title={cancelLabel} variant="neutral" onPress={() => onAnswer(null)} />
            ) : null}
          </View>
        </ScrollView>
      </View>
      {/* However long the question, a second tap on the footer's button that raised it neither answers nor closes it. */}
      <View collapsable={false} style={[styles.below, { minHeight: insets.bottom + size.barZone }]} />
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  above: { flex: 1, pointerEvents: 'none' },
  below: { flex: 1, alignSelf: 'stretch', marginHorizontal: -space.xxl },
  dialog: {
    ...shadows.raised,
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xl },
  choices: { gap: space.sm, marginTop: space.md },
});
