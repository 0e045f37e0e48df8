import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { Layer } from './Layers';
import { ModalFrame } from './ModalFrame';
import { SheetPanel } from './SheetPanel';

function SheetHeading({ title, onClose }) {
  return (
    <Row style={styles.heading}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" color="secondary" size={22} onPress={onClose} />
    </Row>
  );
}

/**
 * A panel that rises from the bottom while `visible`. Every way of closing it calls `onClose`.
 * Without a `title` it needs a `label`. Set `draggable` to false when its content is dragged itself.
 */
export function Sheet({ visible, onClose, title, label = title, draggable, children }) {
  const navigation = use(NavigationContext);

  // A tapped notification can change the screen under an open sheet.
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [visible, navigation, onClose],
  );

  return visible ? (
    <Layer>
      <NavigationContext value={navigation}>
        <ModalFrame label={label} onClose={onClose}>
          <SheetPanel draggable={draggable} onClose={onClose}>
            {title ? <SheetHeading title={title} onClose={onClose} /> : null}
            {children}
          </SheetPanel>
        </ModalFrame>
      </NavigationContext>
    </Layer>
  ) : null;
}

const styles = StyleSheet.create({
  heading: { marginRight: -10, marginBottom: -space.xs },
  title: { flex: 1 },
});
