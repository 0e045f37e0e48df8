import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { LIMITS } from '@rules/limits';
import { readQuantity } from '@rules/order-lines';
import { colors, fonts, radius, space, type } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { QuantityButton, StepButton } from './StepButton';
import { Text } from '../base/Text';
import { useTextScale } from '../base/useTextScale';

const BORDER = 2;

/**
 * ADD at 0, and otherwise a number to type in, between − and +.
 * @param {object} props
 * @param {string} props.name The item, for the buttons' labels.
 * @param {number} props.value
 * @param {(quantity: number, problem?: string, text?: string) => void} props.onChange Text that is no quantity
 *   stays on show with its `problem` and counts as 0, so "1.5" never becomes 15.
 * @param {{ problem: string, text?: string }} [props.mistyped] Such text from earlier, to show again.
 * @param {number} [props.first] The quantity that ADD starts from.
 * @param {number} [props.most] The largest quantity.
 * @param {boolean} [props.showsZero] Shows 0 as a number, in place of ADD.
 * @param {(how?: 'typing') => void} [props.onActivate] Called on each step, and when typing starts.
 * @param {object} [props.ref] Gets `step(by)`, for buttons outside it.
 */
export function Stepper({
  name,
  value,
  onChange,
  mistyped,
  first = 1,
  most = LIMITS.quantity,
  showsZero,
  onActivate,
  ref,
}) {
  const accent = useAccent();
  const scale = useTextScale();
  const width = 98 + (most > LIMITS.quantity ? 64 : 40) * scale;
  const minHeight = 26 + 18 * scale;
  const input = useRef(null);
  // Both carry the name, because a long list reuses one stepper for many items.
  const [typed, setTyped] = useState(null);
  const [typingIn, setTypingIn] = useState(null);
  const draft = typed?.name === name && typed.value === value ? typed : mistyped;
  const typing = typingIn === name;
  if (typingIn !== null && !typing) setTypingIn(null);
  const shown = draft?.text ?? String(value);
  const frame = [styles.frame, { width, borderColor: draft?.problem ? colors.danger : accent.color }];

  function set(quantity) {
    setTyped(null);
    onChange(quantity);
    onActivate?.();
  }

  function step(by) {
    // A browser's keyboard takes its room from the page, and steps do not need it.
    if (Platform.OS === 'web') Keyboard.dismiss();
    set(Math.min(Math.max(value + by, 0), most));
  }
  useImperativeHandle(ref, () => ({ step }));

  function add() {
    setTypingIn(name);
    set(first);
  }

  function type(text) {
    const { value: quantity = 0, problem } = readQuantity(text, most);
    setTyped({ name, text, value: quantity, problem });
    onChange(quantity, problem, problem && text);
  }

  function startTyping() {
    // iOS ignores selectTextOnFocus on autoFocus, and 24 would become 124. Browsers have no setSelection.
    input.current?.setSelection?.(0, shown.length);
    setTypingIn(name);
    onActivate?.('typing');
  }

  function stopTyping() {
    setTypingIn(null);
    if (!draft?.problem) setTyped(null);
  }

  if (value === 0 && !showsZero && !typing && !draft?.problem) {
    return (
      <QuantityButton
        label={`Add ${name}`}
        onPress={add}
        style={[frame, styles.add, { minHeight: minHeight + 2 * BORDER }]}
      >
        <Text variant="strong" color="accent">
          ADD
        </Text>
      </QuantityButton>
    );
  }

  return (
    <View style={{ width }}>
      <View style={[frame, typing && { backgroundColor: accent.tint }]}>
        <StepButton label={`Less ${name}`} repeats={value > 1} onStep={() => step(-1)} />
        <View style={styles.number}>
          <Input
            key={name}
            ref={input}
            aria-label={`Quantity of ${name}`}
            aria-invalid={Boolean(draft?.problem)}
            value={shown}
            onChangeText={type}
            onFocus={startTyping}
            onBlur={stopTyping}
            autoFocus={typing}
            selectTextOnFocus
            inputMode="numeric"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            style={[styles.input, { minHeight }]}
          />
          <View style={styles.underline} />
        </View>
        <StepButton plus label={`More ${name}`} repeats={value < most} onStep={() => step(1)} />
      </View>
      <FieldError variant="caption" style={styles.problem}>
        {draft?.problem}
      </FieldError>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: BORDER,
    backgroundColor: colors.card,
  },
  add: { outlineOffset: 2 },
  // In a block, a browser lays a new number out without going over the whole page.
  number: { flex: 1, flexDirection: 'row', ...Platform.select({ web: { display: 'block' } }) },
  input: { width: '100%', ...fonts.bold, fontSize: type.section.fontSize, textAlign: 'center' },
  underline: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 7,
    height: 1,
    backgroundColor: colors.strongBorder,
    pointerEvents: 'none',
  },
  problem: { marginTop: space.xs },
});
