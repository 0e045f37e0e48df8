import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { FieldBox } from '../forms/FieldBox';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** Makes a picker's trigger look like a field. */
export function PickerFace({ text, placeholder, icon, ...rest }) {
  return (
    <FieldBox {...rest}>
      {icon ? <Icon name={icon} color="secondary" /> : null}
      <View style={styles.text}>
        <Text variant="large" color={text ? 'text' : 'secondary'}>
          {text || placeholder}
        </Text>
      </View>
      <Icon name="chevron-down" size={18} />
    </FieldBox>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: space.sm } });
