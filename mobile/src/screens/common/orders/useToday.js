import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useUser';
import { useCalendar } from '@/store/api/calendar';
import { fromLocalTime } from '@rules/dates';

/** The signed-in distributor's date. Until their calendar has come, it is read in this device's zone. */
export function useToday() {
  const now = useServerNow();
  return useCalendar(useUser().uid).data?.today ?? fromLocalTime(now);
}
