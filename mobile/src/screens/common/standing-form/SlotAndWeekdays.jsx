import { View } from 'react-native';
import { SLOTS, isOffered } from '@rules/slots';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { ChoiceCard } from '@/components/forms/ChoiceCard';
import { Text } from '@/components/base/Text';
import { slotLook } from '@/constants/looks';
import { WeekdayChoice } from '../standing/WeekdayChoice';

/** When a standing order comes: `value` is `{ slot, weekdays }`, and `sentence` says it in words. */
export function SlotAndWeekdays({ calendar, value, onChange, sentence }) {
  return (
    <>
      <View role="radiogroup" aria-label="Time of day">
        <ButtonRow>
          {SLOTS.map((slot) => (
            <ChoiceCard
              key={slot}
              title={slotLook(slot).label}
              subtitle={isOffered(calendar, slot) ? null : 'Not offered'}
              disabled={!isOffered(calendar, slot)}
              icon={slotLook(slot).icon}
              selected={slot === value.slot}
              onPress={() => onChange({ ...value, slot })}
            />
          ))}
        </ButtonRow>
      </View>
      <Card>
        <WeekdayChoice value={value.weekdays} onChange={(weekdays) => onChange({ ...value, weekdays })} />
        <Text aria-live="polite">{sentence}</Text>
      </Card>
    </>
  );
}
