import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '@/constants/theme';

// A finger that lands sooner than this after a scroll may only be stopping it.
const STILL_MS = 100;
// index.html gives it its pressed look, so that pressing redraws nothing in React.
const MARK = { stepKey: '' };

let scrolledAt = -Infinity;
document.addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), true);

const preventDefault = (event) => event.preventDefault();

/**
 * Answers as the finger lifts. A Pressable waits for the click, which follows a round of mouse events that
 * is slow on a cheap phone. A touch that may have been a scroll is still left for the browser to judge.
 */
export function StepKey({ label, holdMs, onPress, onHold, onLift, style, children }) {
  const press = useRef({});

  function land({ timeStamp, button }) {
    clearTimeout(press.current.timer);
    const landing = { landedAt: timeStamp };
    press.current = landing;
    if (!onHold || button !== 0) return;
    landing.timer = setTimeout(() => {
      landing.wasHeld = true;
      onHold();
    }, holdMs);
  }

  function lift() {
    clearTimeout(press.current.timer);
    if (press.current.wasHeld) onLift();
  }

  function finish() {
    if (!press.current.wasHeld) onPress();
    press.current = {};
  }

  function finishEarly(event) {
    const { landedAt, hasMoved } = press.current;
    const isSurelyTap = landedAt - scrolledAt > STILL_MS && !hasMoved;
    if (!isSurelyTap || !event.cancelable) return;
    // No click follows, so the tap counts once.
    event.preventDefault();
    finish();
  }

  return (
    <View
      role="button"
      aria-label={label}
      dataSet={MARK}
      onPointerDown={land}
      onPointerUp={lift}
      onPointerLeave={lift}
      onTouchMove={() => (press.current.hasMoved = true)}
      onTouchEnd={finishEarly}
      onClick={finish}
      onKeyDown={() => (press.current = {})}
      onMouseDown={preventDefault}
      onContextMenu={preventDefault}
      style={[styles.key, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    cursor: 'pointer',
    touchAction: 'manipulation',
    userSelect: 'none',
  },
});
