import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { FilterChip } from '@/components/forms/FilterChip';
import { Sheet } from '@/components/overlays/Sheet';
import { useServerNow } from '@/hooks/useServerNow';
import { fromLocalTime } from '@rules/dates';
import { PartyChoices } from './PartyChoices';
import { RangeChoices } from './RangeChoices';
import { rangeLabel } from './ranges';

/** `partyName` is null for everyone. Either end of `range` may be open. */
export function HistoryFilters({ party, partyName, onParty, range, onRange }) {
  const today = fromLocalTime(useServerNow());
  const [choosing, setChoosing] = useState(null);
  const close = () => setChoosing(null);

  function pick(chosen) {
    close();
    onParty(chosen);
  }

  return (
    <>
      <Row wrap style={styles.chips}>
        <FilterChip
          title={partyName ?? `All ${party.many}`}
          selected={Boolean(partyName)}
          chevron
          onPress={() => setChoosing('party')}
        />
        <FilterChip
          title={rangeLabel(range, today.slice(0, 4))}
          selected={Boolean(range.from || range.to)}
          chevron
          onPress={() => setChoosing('dates')}
        />
      </Row>
      <Sheet visible={choosing === 'party'} title={party.one} onClose={close}>
        <PartyChoices party={party} onPick={pick} />
      </Sheet>
      <Sheet visible={choosing === 'dates'} title="Dates" onClose={close}>
        <RangeChoices range={range} today={today} onChange={onRange} onDone={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
