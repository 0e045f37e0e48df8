import { Fragment } from 'react';
import { linesLabel } from '@rules/order-lines';
import { weekOf } from '@rules/planning/schedule-week';
import { outlookOf, weekdaysLabel } from '@rules/planning/schedule-words';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { QueryState } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { slotLook } from '@/constants/looks';
import { useOpen } from '@/hooks/useOpen';
import { useScheduleInputs } from './useSchedules';
import { daysTitle } from './words';

const NAMED_LINES = 3;

function StandingOrderRow({ standingOrder, inputs }) {
  const open = useOpen();
  const { id, slot, weekdays, paused } = standingOrder;
  const week = weekOf(standingOrder);
  const summaryOf = ({ weekdays: days, lines }) =>
    week.length > 1
      ? `${daysTitle(days)}: ${linesLabel(lines, NAMED_LINES)}`
      : linesLabel(lines, NAMED_LINES);
  return (
    <ListRow
      icon={paused ? 'pause' : 'repeat'}
      tone={paused ? 'neutral' : undefined}
      title={`${slotLook(slot).label} · ${weekdaysLabel(weekdays)}`}
      subtitle={week.map(summaryOf).join('\n')}
      chevron
      onPress={() => open('StandingOrder', { standingOrderId: id })}
    >
      <Text variant="meta" color="text">
        {outlookOf(standingOrder, inputs)}
      </Text>
    </ListRow>
  );
}

/** The standing orders that this account keeps with one party: a `distributorUid`, or a listed shop's `retailerUid`. */
export function StandingOrderList(party) {
  const open = useOpen();
  const query = useScheduleInputs(party);
  const add = () => open('NewStandingOrder', party);
  const { standingOrders, connected } = query.data ?? {};
  if (standingOrders?.length === 0 && !connected) return null;

  return (
    <>
      <SectionTitle
        title="Standing orders"
        action={
          standingOrders?.length > 0 && connected ? (
            <Button variant="link" icon="add" title="Add" label="Add a standing order" onPress={add} />
          ) : null
        }
      />
      <QueryState query={query} rows={1}>
        {(inputs) =>
          inputs.standingOrders.length > 0 ? (
            <Card rows>
              {inputs.standingOrders.map((standingOrder, place) => (
                <Fragment key={standingOrder.id}>
                  {place > 0 ? <Divider /> : null}
                  <StandingOrderRow standingOrder={standingOrder} inputs={inputs} />
                </Fragment>
              ))}
            </Card>
          ) : (
            <Card>
              <Text color="secondary">
                {party.retailerUid
                  ? 'Does this shop take the same milk each day? Set it once, and it is ordered by itself.'
                  : 'Need the same milk each day? Set it once, and it is ordered for you.'}
              </Text>
              <Button variant="outline" icon="repeat" title="Add a standing order" onPress={add} />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
