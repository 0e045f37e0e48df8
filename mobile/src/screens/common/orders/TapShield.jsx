import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment, so that a double tap never presses what has just appeared under the finger. */
export function TapShield() {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised ? <View collapsable={false} style={[StyleSheet.absoluteFill, styles.onTop]} /> : null;
}

const styles = StyleSheet.create({ onTop: { zIndex: 1 } });
