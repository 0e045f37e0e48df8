import { Fragment } from 'react';
import { linesLabel } from '@rules/order-lines';
import { weekdaysLabel } from '@rules/schedule-words';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/base/Text';
import { slotLook } from '@/constants/looks';

const NAMED_LINES = 3;

/** With `onOpen` each row is a button and its lines are cut short. Without it, all of them show. */
export function StandingOrderRows({ standingOrders, noteFor, onOpen }) {
  return (
    <Card rows>
      {standingOrders.map((standingOrder, place) => {
        const { id, slot, weekdays, lines, paused } = standingOrder;
        const note = noteFor(standingOrder);
        return (
          <Fragment key={id}>
            {place > 0 ? <Divider /> : null}
            <ListRow
              icon={paused ? 'pause' : 'repeat'}
              tone={paused ? 'neutral' : undefined}
              title={`${slotLook(slot).label} · ${weekdaysLabel(weekdays)}`}
              subtitle={linesLabel(lines, onOpen && NAMED_LINES)}
              {...(onOpen && { chevron: true, onPress: () => onOpen(id) })}
            >
              {note ? (
                <Text variant="meta" color="text">
                  {note}
                </Text>
              ) : null}
            </ListRow>
          </Fragment>
        );
      })}
    </Card>
  );
}
