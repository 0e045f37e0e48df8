import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Takes the focus and gives it back afterwards; Escape closes the top layer. Returns the layer's props. */
export function useModalKeys(onClose) {
  const ref = useRef(null);
  const [opener] = useState(() => document.activeElement);

  const closeOnEscape = useEffectEvent((event) => {
    if (event.key === 'Escape' && !ref.current.closest('[inert]')) onClose();
  });

  useEffect(() => {
    if (!ref.current.contains(document.activeElement)) ref.current.focus({ preventScroll: true });
    // In the capture phase, because react-native-web's inputs stop key events from bubbling.
    document.addEventListener('keydown', closeOnEscape, true);
    return () => {
      document.removeEventListener('keydown', closeOnEscape, true);
      opener.focus({ preventScroll: true });
    };
  }, [opener]);

  return { ref, tabIndex: -1 };
}
