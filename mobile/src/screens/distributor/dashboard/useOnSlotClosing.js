import { useEffect, useEffectEvent, useRef } from 'react';
import { SLOTS, isSlotOpen, withoutOwnHours } from '@rules/slots';

/** Calls back when one of the date's slots closes, for shops or for the distributor. No event says so. */
export function useOnSlotClosing(calendar, date, callback) {
  const calendars = calendar ? [calendar, withoutOwnHours(calendar)] : [];
  const openSlots = calendars.flatMap((each) => SLOTS.filter((slot) => isSlotOpen(each, date, slot))).length;
  const last = useRef({ date, openSlots });
  const onClosing = useEffectEvent(callback);

  useEffect(() => {
    if (last.current.date === date && openSlots < last.current.openSlots) onClosing();
    last.current = { date, openSlots };
  }, [date, openSlots]);
}
