import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { radius, space, tones } from '@/constants/theme';

/** A notice whose content is lines of figures, where a Banner's is a sentence. */
export const Callout = ({ title, children }) => (
  <View role="status" style={styles.callout}>
    <Text variant="strong" color="notice">
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  callout: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: `${tones.notice.color}26`,
    backgroundColor: tones.notice.tint,
  },
});
