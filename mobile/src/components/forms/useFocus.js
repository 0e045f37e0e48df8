import { useState } from 'react';

/** Whether an input has the focus, and the handlers to give it. */
export function useFocus({ onFocus, onBlur } = {}) {
  const [focused, setFocused] = useState(false);
  const handlers = {
    onFocus(event) {
      setFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setFocused(false);
      onBlur?.(event);
    },
  };
  return [focused, handlers];
}
