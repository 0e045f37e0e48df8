import { useState } from 'react';
import { dateAfter, dateLabel } from '@rules/dates';
import { LIMITS } from '@rules/limits';
import { resumeSentence } from '@rules/planning/schedule-words';
import { Button } from '@/components/buttons/Button';
import { DatePicker } from '@/components/pickers/DatePicker';
import { FilterChip } from '@/components/forms/FilterChip';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/base/Text';

const BREAKS = [
  ['3 days', 3],
  ['1 week', 7],
  ['2 weeks', 14],
];

/** Asks for the first date on which milk should come again. The break starts tomorrow. */
export function PauseSheet({ visible, onClose, standingOrder, inputs, onPause }) {
  const { today } = inputs.calendar;
  const afterBreak = (days) => dateAfter(today, days + 1);
  const [picked, setPicked] = useState(null);
  const date = picked ?? standingOrder.resumeOn ?? afterBreak(7);
  const restart = resumeSentence({ ...standingOrder, paused: true, resumeOn: date }, inputs);
  return (
    <Sheet visible={visible} onClose={onClose} title="Pause until">
      <Row wrap>
        {BREAKS.map(([title, days]) => (
          <FilterChip
            key={title}
            title={title}
            selected={date === afterBreak(days)}
            onPress={() => setPicked(afterBreak(days))}
          />
        ))}
      </Row>
      <DatePicker
        label="First day after the pause"
        value={date}
        min={afterBreak(1)}
        max={dateAfter(today, LIMITS.listedDates)}
        onChange={setPicked}
      />
      <Text color="secondary">
        {`This standing order makes no new orders for the days before it. ${restart}.`}
      </Text>
      <Button title={`Pause until ${dateLabel(date)}`} onPress={() => onPause(date)} />
    </Sheet>
  );
}
