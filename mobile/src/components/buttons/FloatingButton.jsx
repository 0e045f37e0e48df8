import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Button } from './Button';

export function FloatingButton({ icon = 'add', ...rest }) {
  return <Button icon={icon} style={styles.button} {...rest} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: space.gutter, bottom: space.gutter },
});
