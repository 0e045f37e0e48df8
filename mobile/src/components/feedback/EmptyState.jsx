import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from '../buttons/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** Says why there is nothing to show. `action` is `{ label, icon, onPress }`: what to do next. */
export function EmptyState({ icon, title, text, action, children, style }) {
  return (
    <View style={[styles.empty, style]}>
      <Icon name={icon} size={64} color="switchOff" />
      <Text variant="section" align="center">
        {title}
      </Text>
      {text ? (
        <Text color="secondary" align="center">
          {text}
        </Text>
      ) : null}
      {action ? (
        <Button title={action.label} icon={action.icon} onPress={action.onPress} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xxl,
    paddingVertical: 40,
  },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});
