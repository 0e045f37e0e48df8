import { View } from 'react-native';
import { SLOTS, isOffered, isSlotOpen } from '@rules/slots';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { ChoiceCard } from '@/components/forms/ChoiceCard';
import { slotLook } from '@/constants/looks';
import { closesBriefly } from '../slots/slotWords';

export function SlotChoice({ calendar, date, value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Delivery time">
      <ButtonRow>
        {SLOTS.map((slot) => {
          const isOpen = isSlotOpen(calendar, date, slot);
          const whyNot = isOffered(calendar, slot) ? 'Closed' : 'Not offered';
          return (
            <ChoiceCard
              key={slot}
              icon={slotLook(slot).icon}
              title={slotLook(slot).label}
              subtitle={isOpen ? closesBriefly(calendar, date, slot) : whyNot}
              selected={slot === value}
              disabled={!isOpen}
              onPress={() => onChange(slot)}
            />
          );
        })}
      </ButtonRow>
    </View>
  );
}
