import { holidayLabel } from '@rules/planning/schedule-words';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { ListRow } from '@/components/layout/ListRow';
import { useOpen } from '@/hooks/useOpen';
import { useQueue } from '@/hooks/useQueue';
import { useUpcomingOrders } from '@/store/api/orders';
import { queuePartsOf } from '@/store/partners';
import { holidayRemark } from './words';

/** One of the shop's own holidays, with what it means for the milk from every distributor. */
export function HolidayRow({ holiday }) {
  const open = useOpen();
  const { data: orders = [] } = useUpcomingOrders();
  const { waiting } = queuePartsOf(useQueue().filter(({ kind }) => kind === 'order'));
  const dates = holidayLabel(holiday);
  return (
    <ListRow
      title={dates}
      right={
        <Button
          variant="link"
          icon="create-outline"
          title="Change"
          label={`Change the holiday of ${dates}`}
          onPress={() => open('Holiday', { holidayId: holiday.id })}
        />
      }
    >
      <Text variant="chip" color="notice">
        {holidayRemark(holiday, [...orders, ...waiting])}
      </Text>
    </ListRow>
  );
}
