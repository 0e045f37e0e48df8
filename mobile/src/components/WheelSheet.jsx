import { useState } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

/** iOS pickers have no dialog of their own: `children` open this one, and Done makes the choice. */
export function WheelSheet({ label, value, spokenValue, onChange, renderWheel, disabled, style, children }) {
  const [choice, setChoice] = useState(null);

  function finish() {
    setChoice(null);
    onChange(choice.draft);
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={spokenValue}
        disabled={disabled}
        onPress={() => setChoice({ draft: value })}
        style={style}
      >
        {children}
      </Touchable>
      <Sheet visible={choice !== null} title={label} draggable={false} onClose={() => setChoice(null)}>
        {choice ? renderWheel(choice.draft, (draft) => setChoice({ draft })) : null}
        <Button title="Done" onPress={finish} />
      </Sheet>
    </>
  );
}
