import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@rules/limits';
import { readQuantity } from '@rules/order-lines';
import { colors, fonts, radius, size, space, type } from '@/constants/theme';
import { useAccent } from './Accent';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { StepButton } from './StepButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextScale } from './useTextScale';

// A browser would focus ADD on the way from one number to the next, at the cost of two more redraws.
const passFocusOn = (event) => event.preventDefault();

/**
 * The quantity of the item called `name`. Typing that is no quantity stays on show with its message and
 * counts as 0, reported as `onChange(0, problem)`: "1.5" never becomes 15, nor "1000" 100.
 */
export function Stepper({ name, value, onChange, first = 1, onActivate }) {
  const accent = useAccent();
  const width = 98 + 40 * useTextScale();
  const input = useRef(null);
  // Both carry the name, because a long list reuses one stepper for many items.
  const [typed, setTyped] = useState(null);
  const [typingIn, setTypingIn] = useState(null);
  const draft = typed?.name === name && typed.value === value ? typed : null;
  const typing = typingIn === name;
  if (typingIn !== null && !typing) setTypingIn(null);
  const shown = draft?.text ?? String(value);
  const frame = [styles.frame, { width, borderColor: draft?.problem ? colors.danger : accent.color }];

  function set(quantity) {
    setTyped(null);
    onChange(Math.min(Math.max(quantity, 0), LIMITS.quantity));
    onActivate?.();
  }

  function add() {
    setTypingIn(name);
    set(first);
  }

  function type(text) {
    const { value: quantity = 0, problem } = readQuantity(text);
    setTyped({ name, text, value: quantity, problem });
    onChange(quantity, problem);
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

  if (value === 0 && !typing && !draft?.problem) {
    return (
      <Touchable
        label={`Add ${name}`}
        haptic
        onPress={add}
        style={[frame, styles.add]}
        onMouseDown={passFocusOn}
      >
        <Text variant="strong" color="accent">
          ADD
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ width }}>
      <View style={[frame, typing && { backgroundColor: accent.tint }]}>
        <StepButton label={`Less ${name}`} repeats={value > 1} onStep={() => set(value - 1)} />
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
            style={styles.input}
          />
          <View style={styles.underline} />
        </View>
        <StepButton
          plus
          label={`More ${name}`}
          repeats={value < LIMITS.quantity}
          onStep={() => set(value + 1)}
        />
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
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  add: { minHeight: size.control },
  number: { flex: 1, flexDirection: 'row' },
  input: { ...fonts.bold, fontSize: type.section.fontSize, textAlign: 'center' },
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
