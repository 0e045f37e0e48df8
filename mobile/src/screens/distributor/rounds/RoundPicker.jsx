import { StyleSheet } from 'react-native';
import { Pill } from '@/components/forms/Pill';
import { Select } from '@/components/pickers/Select';
import { useOpen } from '@/hooks/useOpen';
import { NO_ROUND, roundLabel } from './roundBook';

const EVERY_ROUND = { value: '', label: 'All rounds' };
const EDIT = { value: ' edit', label: 'Edit rounds…' };

/** Narrows a list to a round, or to the shops without one. It is not there until there are rounds. */
export function RoundPicker({ book, round, onChange }) {
  const open = useOpen();
  if (book.names.length === 0) return null;
  const rounds = [...book.names, NO_ROUND].map((value) => ({ value, label: roundLabel(value) }));
  return (
    <Select
      label="Round"
      options={[EVERY_ROUND, ...rounds, EDIT]}
      value={round ?? ''}
      onChange={(value) => (value === EDIT.value ? open('Rounds') : onChange(value || undefined))}
      style={styles.picker}
    >
      <Pill title={round ? roundLabel(round) : EVERY_ROUND.label} selected={Boolean(round)} chevron />
    </Select>
  );
}

const styles = StyleSheet.create({ picker: { maxWidth: 200 } });
