import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Row';
import { space } from '@/constants/theme';
import { LineList } from '../quantities/LineList';
import { unavailableRemarks } from './words';

/** The lines of some weekdays under their `title`. With `itemsById`, those that cannot be had are marked. */
export function WeekLines({ title, lines, itemsById, action }) {
  return (
    <View style={styles.group}>
      <Row between style={action ? null : styles.titleAlone}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      <LineList lines={lines} remarks={itemsById && unavailableRemarks(lines, itemsById)} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: space.md },
  title: { flexShrink: 1 },
  titleAlone: { paddingTop: space.md, paddingBottom: space.xs },
});
