import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useTextScale } from '../base/useTextScale';

const NARROWEST = 110;

/** Shares a line equally among its children, and stacks them when the text is large. */
export function ButtonRow({ children, style }) {
  const flexBasis = NARROWEST * useTextScale();
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.cell, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
