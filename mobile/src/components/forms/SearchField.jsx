import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { FieldBox } from './FieldBox';
import { Icon } from '../base/Icon';
import { IconButton } from '../buttons/IconButton';
import { Input } from './Input';
import { useFocus } from './useFocus';

/** A list this short needs no search. */
export const MOST_WITHOUT_SEARCH = 8;

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...rest
}) {
  const [focused, focusHandlers] = useFocus({ onFocus, onBlur });
  return (
    <FieldBox focused={focused} style={style} boxStyle={styles.pill}>
      <Icon name="search" color="accent" />
      <Input
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...focusHandlers}
        {...rest}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="secondary"
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      ) : null}
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.round, backgroundColor: colors.card },
  clear: { marginRight: -space.md },
});
