import { StyleSheet, TextInput } from 'react-native';

// A tap places its caret just after the focus, so this selects twice. react-native-web only selects late,
// and on a busy phone that can be between two digits: typing 24 would leave 4.
function selectAll(box) {
  const { value } = box;
  box.select();
  setTimeout(() => box.matches(':focus') && box.value === value && box.select());
}

// A plain TextInput: the sheet library's own input throws on blur in a browser.
export function PlatformInput({ style, selectTextOnFocus, onFocus, ...rest }) {
  function focus(event) {
    if (selectTextOnFocus) selectAll(event.target);
    onFocus?.(event);
  }
  return <TextInput style={[styles.input, style]} onFocus={focus} {...rest} />;
}

// The box around each input shows the focus.
const styles = StyleSheet.create({ input: { outlineStyle: 'none' } });
