import { StyleSheet, TextInput } from 'react-native';

// The sheet library's own input throws on blur in a browser, which needs no help with its keyboard.
export function PlatformInput({ style, ...rest }) {
  return <TextInput style={[styles.input, style]} {...rest} />;
}

// The box around each input shows the focus.
const styles = StyleSheet.create({ input: { outlineStyle: 'none' } });
