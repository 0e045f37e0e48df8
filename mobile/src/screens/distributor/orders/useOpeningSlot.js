import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { useSummary } from '@/store/api/orders';
import { slotNeedingAttention } from './attention';

/** `suggested` is the `{ date, slot }` that Orders opens on, once the `calendar` and `openDays` are known. */
export function useOpeningSlot() {
  const calendar = useCalendar(useUser().uid);
  const summary = useSummary();
  const openDays = summary.data?.openDays ?? (summary.error && []);
  const suggested = calendar.data && openDays && slotNeedingAttention(openDays, calendar.data);
  return { calendar, openDays, suggested };
}
