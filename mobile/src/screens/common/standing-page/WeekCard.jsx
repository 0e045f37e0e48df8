import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { weekOf } from '@rules/planning/schedule-week';
import { outlookOf } from '@rules/planning/schedule-words';
import { Button } from '@/components/buttons/Button';
import { Toggle } from '@/components/forms/Toggle';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { slotLook } from '@/constants/looks';
import { useOpen } from '@/hooks/useOpen';
import { WeekLines } from '../standing/WeekLines';
import { daysTitle, otherPartyName } from '../standing/words';

/** A standing order's switch, and its whole week. */
export function WeekCard({ standingOrder, inputs, actions }) {
  const open = useOpen();
  const { id, slot, paused } = standingOrder;
  const { connected, itemsById } = inputs;
  const week = weekOf(standingOrder);
  const edit = (otherDays) => open('StandingOrderForm', { standingOrderId: id, otherDays });
  // Every day may have lines of its own, and then no row leads to the days and the slot.
  const link = week[0].isUsual
    ? { icon: 'add', title: 'Other quantities on some days', onPress: () => edit('new') }
    : { icon: 'calendar-outline', title: 'Change the days or the time', onPress: () => edit() };

  return (
    <Card rows>
      <ListRow
        title={`${otherPartyName(standingOrder)} · ${slotLook(slot).label}`}
        subtitle={outlookOf(standingOrder, inputs)}
        right={
          <Toggle
            label="Standing order on"
            value={!paused}
            disabled={!connected || actions.busy === 'pause'}
            onChange={(on) => (on ? actions.resume() : actions.pause())}
          />
        }
      />
      {week.map(({ weekdays, lines, isUsual }) => (
        <Fragment key={weekdays[0]}>
          <Divider />
          <WeekLines
            title={daysTitle(weekdays)}
            lines={lines}
            itemsById={connected ? itemsById : undefined}
            action={
              connected ? (
                <Button
                  variant="link"
                  icon="create-outline"
                  title="Edit"
                  label={`Edit ${daysTitle(weekdays)}`}
                  onPress={() => edit(isUsual ? undefined : String(weekdays[0]))}
                />
              ) : null
            }
          />
        </Fragment>
      ))}
      {connected ? (
        <>
          <Divider />
          <Button variant="link" style={styles.link} {...link} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'flex-start' } });
