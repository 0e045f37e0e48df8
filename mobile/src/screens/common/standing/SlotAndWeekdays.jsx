import { View } from 'react-native';
import { rhythmOf } from '@rules/schedule-words';
import { SLOTS } from '@rules/slots';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { ChoiceCard } from '@/components/forms/ChoiceCard';
import { Text } from '@/components/base/Text';
import { slotLook } from '@/constants/looks';
import { WeekdayChoice } from './WeekdayChoice';

/** When a standing order comes: `value` is `{ slot, weekdays }`. */
export function SlotAndWeekdays({ value, onChange }) {
  return (
    <>
      <View role="radiogroup" aria-label="Time of day">
        <ButtonRow>
          {SLOTS.map((slot) => (
            <ChoiceCard
              key={slot}
              title={slotLook(slot).label}
              label={slotLook(slot).label}
              icon={slotLook(slot).icon}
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
