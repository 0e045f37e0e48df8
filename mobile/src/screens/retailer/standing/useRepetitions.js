import { repetitionOn } from '@rules/schedule';
import { useSchedules } from './useSchedules';

/** What a shop's standing orders with that distributor do on a date: repetitions, each with its `standingOrder`. */
export function useRepetitions(distributorUid, date) {
  const { data } = useSchedules(distributorUid);
  if (!data || !date) return [];
  return data.standingOrders.flatMap((standingOrder) => {
    const repetition = repetitionOn(standingOrder, date, data.facts);
    return repetition ? [{ ...repetition, standingOrder }] : [];
  });
}

/** An order speaks for itself, unless it is smaller than the standing order. */
export const needsRow = ({ order, dropped }) => !order || dropped.length > 0;
