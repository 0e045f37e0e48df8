import { StyleSheet } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/base/Text';
import { slotLook } from '@/constants/looks';

/** A row's title on the Orders tab: the slot's icon, and its name unless there is a `title`. */
export function SlotTitle({ slot, title, repeats }) {
  return (
    <Row gap={4}>
      <Icon name={slotLook(slot).icon} size={16} />
      <Text variant="cardTitle" style={styles.title}>
        {title ?? slotLook(slot).label}
      </Text>
      {repeats ? <Icon name="repeat" label="Repeats" size={14} color="secondary" /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
