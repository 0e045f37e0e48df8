import { StyleSheet } from 'react-native';
import { IconCircle } from '@/components/base/IconCircle';
import { Card } from '@/components/layout/Card';
import { FieldError } from '@/components/forms/FieldError';
import { Toggle } from '@/components/forms/Toggle';
import { Row } from '@/components/layout/Row';
import { Select } from '@/components/pickers/Select';
import { TimePicker } from '@/components/pickers/TimePicker';
import { useTextScale } from '@/components/base/useTextScale';
import { slotLook } from '@/constants/looks';
import { mainPart, space } from '@/constants/theme';
import { DEFAULT_HOURS, closingProblem } from '@rules/slots';
import { WhatStops } from './WhatStops';

const END_OF_DAY = '24:00';
const NARROWEST_FIELD = 140;

// No time picker can show 24:00, so the end of the day is a choice of its own.
const CHOICES = [
  { value: 'dayBefore', label: 'Day before', closing: () => ({ daysBefore: 1, time: '22:00' }) },
  {
    value: 'sameDay',
    label: 'Same day',
    closing: (slot) => (slot === 'morning' ? DEFAULT_HOURS.morning : { daysBefore: 0, time: '14:00' }),
  },
  { value: 'endOfDay', label: 'End of the day', closing: () => DEFAULT_HOURS.evening },
];

function choiceOf({ daysBefore, time }) {
  if (daysBefore === 1) return 'dayBefore';
  return time === END_OF_DAY ? 'endOfDay' : 'sameDay';
}

/** Whether a slot is `offered`, and when it stops taking orders. `onChange` is given the fields that change. */
export function ClosingTime({ slot, value, offered, wasOffered, onChange }) {
  const { label, icon } = slotLook(slot);
  const closing =
    value.daysBefore === 1 && value.time === END_OF_DAY ? { daysBefore: 0, time: '00:00' } : value;
  const field = { ...mainPart, flexBasis: NARROWEST_FIELD * useTextScale() };
  const choice = choiceOf(closing);
  const options = CHOICES.filter((option) => option.value !== 'endOfDay' || slot === 'evening');
  const until = choice === 'endOfDay' ? 'the end of' : `${closing.time} on`;
  const example = `For Friday ${slot}, shops can order until ${until} ${closing.daysBefore ? 'Thursday' : 'Friday'}.`;
  const setClosing = ({ daysBefore, time }) => onChange({ daysBefore, time });

  const heading = (
    <Toggle
      left={<IconCircle icon={icon} tone={offered ? undefined : 'neutral'} />}
      title={label}
      label={`Deliver in the ${slot}`}
      subtitle={offered ? example : `You do not deliver in the ${slot}.`}
      value={offered}
      onChange={(on) => onChange({ offered: on })}
      style={styles.heading}
    />
  );
  if (!offered) {
    return (
      <Card>
        {heading}
        {wasOffered ? <WhatStops slot={slot} /> : null}
      </Card>
    );
  }
  return (
    <Card>
      {heading}
      <Row wrap gap={space.md}>
        <Select
          style={field}
          label={`${label} closes`}
          options={options}
          value={choice}
          onChange={(picked) => setClosing(options.find((option) => option.value === picked).closing(slot))}
        />
        {choice === 'endOfDay' ? null : (
          <TimePicker
            style={field}
            label={`${label} time`}
            value={closing.time}
            onChange={(time) => setClosing({ ...closing, time })}
          />
        )}
      </Row>
      <FieldError>{closingProblem(slot, closing)}</FieldError>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 0 } });
