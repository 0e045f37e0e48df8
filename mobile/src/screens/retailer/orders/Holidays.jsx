import { Button } from '@/components/buttons/Button';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { useOpen } from '@/hooks/useOpen';
import { HolidayList } from '../holidays/HolidayList';

/** At the foot of Orders: the holidays that start `later`, and the way to set one. */
export function Holidays({ later }) {
  const open = useOpen();
  return (
    <>
      {later.length > 0 ? (
        <>
          <SectionTitle title="Holidays" />
          <HolidayList holidays={later} />
        </>
      ) : null}
      <Button variant="link" icon="airplane-outline" title="Shop holiday" onPress={() => open('Holiday')} />
    </>
  );
}
