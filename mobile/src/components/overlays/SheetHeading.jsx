import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { Text } from '../base/Text';

export function SheetHeading({ title, onClose }) {
  return (
    <Row style={styles.heading}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondary" size={22} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -10, marginBottom: -space.xs },
  title: { flex: 1 },
});
