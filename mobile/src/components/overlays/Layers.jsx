import { createContext, use, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MessageContext } from '../layout/Screen';

const LayersContext = createContext(null);

const coveredIf = (covered) => ({ 'aria-hidden': covered, inert: covered, collapsable: false });

/**
 * Stacks sheets and dialogs over the app, and hides all but the top one from the keyboard and screen readers.
 * React Native's Modal will not do: iOS shows one at a time.
 */
export function LayerHost({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  const [controls] = useState(() => ({
    show: (id, node) => setLayers((shown) => new Map(shown).set(id, node)),
    hide: (id) => setLayers((shown) => new Map([...shown].filter(([other]) => other !== id))),
  }));
  const message = use(MessageContext);
  return (
    <LayersContext value={controls}>
      <View style={styles.app} {...coveredIf(layers.size > 0)}>
        <MessageContext value={layers.size > 0 ? null : message}>{children}</MessageContext>
      </View>
      {[...layers].map(([id, node], depth) => (
        <View key={id} style={StyleSheet.absoluteFill} {...coveredIf(depth < layers.size - 1)}>
          <MessageContext value={depth < layers.size - 1 ? null : message}>{node}</MessageContext>
        </View>
      ))}
    </LayersContext>
  );
}

export const useLayers = () => use(LayersContext);

/** Draws its children in the LayerHost, so they see only the providers above that. */
export function Layer({ children }) {
  const id = useId();
  const { show, hide } = useLayers();
  // Layout effects, so that a field in a sheet gets its new text before the cursor can jump.
  useLayoutEffect(() => show(id, children), [show, id, children]);
  useLayoutEffect(() => () => hide(id), [hide, id]);
  return null;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
