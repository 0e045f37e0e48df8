import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Row } from './Row';
import { Text } from '../base/Text';

/** A heading, with a quiet `detail` after it and an `action` element at the right. */
export function SectionTitle({ title, detail, action, style }) {
  return (
    <Row between style={style}>
      <View style={styles.words}>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingTop: space.xs,
  },
  title: { flexShrink: 1 },
});
