import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/base/Text';
import { useTextScale } from '@/components/base/useTextScale';
import { fonts, mainPart, space } from '@/constants/theme';

const NARROWEST_NAME = 64;

/** One small line: a name, and its figure in a column of its own. `brief` cuts a long name short. */
export function FigureLine({ name, remark, figure, brief }) {
  const flexBasis = NARROWEST_NAME * useTextScale();
  return (
    <View style={styles.line}>
      <Text
        variant="meta"
        color="text"
        numberOfLines={brief ? 1 : undefined}
        style={[mainPart, { flexBasis }]}
      >
        {name}
      </Text>
      <Text variant="meta" color="text" align="right" style={styles.figure}>
        {remark ? <Text variant="tag" color="notice">{`${remark}  `}</Text> : null}
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
  figure: { ...fonts.bold, maxWidth: '100%' },
});
