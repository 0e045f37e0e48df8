import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { Layer } from './Layers';
import { ModalFrame } from './ModalFrame';
import { SheetHeading } from './SheetHeading';
import { SheetPanel } from './SheetPanel';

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
