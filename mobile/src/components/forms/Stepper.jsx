import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LIMITS } from '@rules/limits';
import { readQuantity } from '@rules/order-lines';
import { colors, fonts, radius, space, type } from '@/constants/theme';
import { useAccent } from '../base/Accent';
import { FieldError } from './FieldError';
import { Input } from './Input';
import { answerAdd, answerStep } from './stepAnswers';
import { StepButton } from './StepButton';
import { StepKey } from './StepKey';
import { Text } from '../base/Text';
import { useTextScale } from '../base/useTextScale';

const BORDER = 2;

/**
 * The quantity of the item called `name`. Typing that is no quantity stays on show with its message and
 * counts as 0, reported as `onChange(0, problem)`: "1.5" never becomes 15, nor "1000" 100.
 * Its `ref` has `step(by)`, for buttons outside it.
 */
export function Stepper({ name, value, onChange, first = 1, onActivate, ref }) {
  const accent = useAccent();
  const scale = useTextScale();
  const width = 98 + 40 * scale;
  const minHeight = 26 + 18 * scale;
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
    onChange(quantity);
    onActivate?.();
  }

  function step(by) {
    const next = Math.min(Math.max(value + by, 0), LIMITS.quantity);
    answerStep(input, next, () => set(next));
  }
  useImperativeHandle(ref, () => ({ step }));

  function add() {
    setTyped({ name, text: String(first), value });
    answerAdd(() => {
      setTypingIn(name);
      set(first);
    });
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
      <StepKey
        label={`Add ${name}`}
        onPress={add}
        style={[frame, styles.add, { minHeight: minHeight + 2 * BORDER }]}
      >
        <Text variant={draft ? 'section' : 'strong'} color={draft ? 'text' : 'accent'}>
          {draft?.text ?? 'ADD'}
        </Text>
      </StepKey>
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
        <StepButton plus label={`More ${name}`} repeats={value < LIMITS.quantity} onStep={() => step(1)} />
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
