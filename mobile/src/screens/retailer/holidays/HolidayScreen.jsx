import { useState } from 'react';
import { fromLocalTime } from '@rules/dates';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useOpen } from '@/hooks/useOpen';
import { useServerNow } from '@/hooks/useServerNow';
import { useHolidays } from '@/store/api/holidays';
import { usePartners } from '@/store/partners';
import { HolidayForm } from './HolidayForm';

function Loader({ holidayId }) {
  const open = useOpen();
  const partners = usePartners();
  const holidays = useHolidays();
  const ownToday = fromLocalTime(useServerNow());
  // Once shown the form stays, since its own holiday leaves the list a moment before the form is left.
  const [opened, setOpened] = useState(null);
  const current = holidays.data?.find(({ id }) => id === holidayId);
  const awaited = [partners, holidays].find((query) => query.data === undefined);
  if (!opened && !awaited && (current || !holidayId)) setOpened({ holiday: current });

  if (opened && !awaited) {
    const today = partners.data.find(({ calendar }) => calendar)?.calendar.today ?? ownToday;
    return (
      <HolidayForm
        partners={partners.data.filter((partner) => partner.connected || partner.complete)}
        others={holidays.data.filter(({ id, to }) => id !== holidayId && to >= today)}
        previous={current ?? opened.holiday}
        today={today}
      />
    );
  }
  return (
    <Screen title="Shop holiday" back scroll>
      {awaited ? (
        <QueryState query={awaited} rows={2} />
      ) : (
        <EmptyState
          icon="airplane-outline"
          title="This holiday is over, or has been taken back"
          action={{ label: 'Set a holiday', onPress: () => open('Holiday') }}
        />
      )}
    </Screen>
  );
}

/** Sets a shop holiday or, given a `holidayId`, changes that one. */
export function HolidayScreen({ route }) {
  const holidayId = route.params?.holidayId;
  return <Loader key={holidayId ?? 'new'} holidayId={holidayId} />;
}
