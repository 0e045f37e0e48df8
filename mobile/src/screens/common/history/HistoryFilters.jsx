import { useState } from 'react';
import { ChipRow } from '@/components/layout/ChipRow';
import { DatePicker } from '@/components/pickers/DatePicker';
import { FilterChip } from '@/components/forms/FilterChip';
import { Pill } from '@/components/forms/Pill';
import { Sheet } from '@/components/overlays/Sheet';
import { dayAndMonth } from '@rules/dates';
import { PartyChoices } from './PartyChoices';

/** `partyName` is null for everyone. Either end of `range` may be open. */
export function HistoryFilters({ party, partyName, onParty, range, onRange }) {
  const [choosing, setChoosing] = useState(false);
  const { from, to } = range;

  function pick(chosen) {
    setChoosing(false);
    onParty(chosen);
  }

  // A date on the wrong side of the other end opens that end, so the range is never empty.
  return (
    <>
      <ChipRow>
        <FilterChip
          title={partyName ?? `All ${party.many}`}
          selected={Boolean(partyName)}
          chevron
          onPress={() => setChoosing(true)}
        />
        <RangeEnd
          label="From"
          value={from}
          onChange={(date) => onRange({ from: date, to: to < date ? undefined : to })}
        />
        <RangeEnd
          label="To"
          value={to}
          onChange={(date) => onRange({ from: from > date ? undefined : from, to: date })}
        />
        {from || to ? <FilterChip icon="close" label="Clear dates" onPress={() => onRange({})} /> : null}
      </ChipRow>
      <Sheet visible={choosing} title={party.one} onClose={() => setChoosing(false)}>
        <PartyChoices party={party} onPick={pick} />
      </Sheet>
    </>
  );
}

const RangeEnd = ({ label, value, onChange }) => (
  <DatePicker label={label} value={value} onChange={onChange}>
    <Pill
      icon={value ? null : 'calendar-outline'}
      title={value ? `${label} ${dayAndMonth(value)}` : label}
      selected={Boolean(value)}
    />
  </DatePicker>
);
