import { useState } from 'react';
import { UnseenControl } from './UnseenControl';

// A year passes through 0002, 0020 and 0202 while it is typed.
const EARLIEST = { date: '2000-01-01' };
const LATEST = { date: '2999-12-31' };

export function MomentPicker({ mode, label, value, min, max, onChange, disabled, style, children }) {
  const [unfinished, setUnfinished] = useState(null);

  function change({ target }) {
    setUnfinished(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <UnseenControl
      style={style}
      renderControl={({ onBlur, ...control }) => (
        <input
          type={mode}
          aria-label={label}
          value={unfinished ?? value ?? ''}
          min={min ?? EARLIEST[mode]}
          max={max ?? LATEST[mode]}
          required
          disabled={disabled}
          onChange={change}
          onClick={({ target }) => target.showPicker()}
          onBlur={() => {
            setUnfinished(null);
            onBlur();
          }}
          {...control}
        />
      )}
    >
      {children}
    </UnseenControl>
  );
}
