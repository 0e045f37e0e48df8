import { useState } from 'react';
import { Button } from '../buttons/Button';
import { Sheet } from '../overlays/Sheet';
import { Touchable } from '../base/Touchable';

/** iOS pickers have no dialog of their own: `children` open this one, and Done makes the choice. */
export function WheelSheet({ label, value, spokenValue, onChange, renderWheel, disabled, style, children }) {
  const [draft, setDraft] = useState(null);

  function finish() {
    setDraft(null);
    onChange(draft);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={spokenValue}
        disabled={disabled}
        onPress={() => setDraft(value)}
        style={style}
      >
        {children}
      </Touchable>
      <Sheet visible={draft !== null} title={label} draggable={false} onClose={() => setDraft(null)}>
        {draft === null ? null : renderWheel(draft, setDraft)}
        <Button title="Done" onPress={finish} />
      </Sheet>
    </>
  );
}
