import { View } from 'react-native';
import { rhythmOf } from '@rules/schedule-words';
import { SLOTS } from '@rules/slots';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { ChoiceCard } from '@/components/forms/ChoiceCard';
import { Text } from '@/components/base/Text';
import { SLOT_LOOKS } from '@/constants/slotLooks';
import { WeekdayChoice } from './WeekdayChoice';

/** When a standing order comes: `value` is `{ slot, weekdays }`. */
export function RhythmFields({ value, onChange }) {
  return (
    <>
      <View role="radiogroup" aria-label="Time of day">
        <ButtonRow>
          {SLOTS.map((slot) => (
            <ChoiceCard
              key={slot}
              title={SLOT_LOOKS[slot].label}
              label={SLOT_LOOKS[slot].label}
              icon={SLOT_LOOKS[slot].icon}
              selected={slot === value.slot}
              onPress={() => onChange({ ...value, slot })}
            />
          ))}
        </ButtonRow>
      </View>
      <Card>
        <WeekdayChoice value={value.weekdays} onChange={(weekdays) => onChange({ ...value, weekdays })} />
        <Text aria-live="polite">{rhythmOf(value)}</Text>
      </Card>
    </>
  );
}
