import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { linesLabel } from '@rules/order-lines';
import { droppedReason, outlookOf } from '@rules/schedule-words';
import { countOf } from '@rules/text';
import { repriced } from '@rules/usual-lines';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/base/Text';
import { Toggle } from '@/components/forms/Toggle';
import { slotLook } from '@/constants/looks';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { money } from '@/services/deviceFormat';
import { WeekdayChoice } from './WeekdayChoice';

const NAMED_LINES = 6;

function Lines({ lines }) {
  const more = lines.length - NAMED_LINES;
  return (
    <>
      {lines.slice(0, NAMED_LINES).map((line) => (
        <Text key={line.itemId} variant="cardTitle">
          {linesLabel([line])}
        </Text>
      ))}
      {more > 0 ? <Text>{`and ${countOf(more, 'more item')}`}</Text> : null}
    </>
  );
}

/** A standing order's switch, weekdays and lines. */
export function StandingOrderCard({ standingOrder, inputs, actions }) {
  const open = useOpen();
  // Weekdays wait for Save, so a stray tap changes nobody's milk.
  const [chosen, setChosen] = useState(null);
  const { id, distributorName, slot, weekdays, lines, paused, currency } = standingOrder;
  const { total, dropped } = repriced(lines, inputs.itemsById);

  async function saveDays() {
    if (await actions.edit({ weekdays: chosen })) setChosen(null);
  }

  return (
    <Card rows>
      <ListRow
        title={`${distributorName} · ${slotLook(slot).label}`}
        subtitle={outlookOf(standingOrder, inputs)}
        right={
          <Toggle
            label="Standing order on"
            value={!paused}
            disabled={!inputs.connected || actions.busy === 'pause'}
            onChange={(on) => (on ? actions.resume() : actions.pause())}
          />
        }
      />
      <View style={styles.days}>
        <WeekdayChoice
          value={chosen ?? weekdays}
          onChange={(days) => setChosen(days.join() === weekdays.join() ? null : days)}
        />
        {chosen ? (
          <ButtonRow>
            <Button compact variant="neutral" title="Cancel" onPress={() => setChosen(null)} />
            <Button compact title="Save days" busy={actions.busy === 'edit'} onPress={saveDays} />
          </ButtonRow>
        ) : null}
      </View>
      <Divider />
      <ListRow
        title={<Lines lines={lines} />}
        subtitle={total > 0 ? `${money(total, currency)} at today's prices` : null}
        right={
          inputs.connected ? (
            <Button
              compact
              variant="outline"
              title="Edit"
              onPress={() => open('StandingOrderForm', { standingOrderId: id })}
            />
          ) : null
        }
      >
        {inputs.connected && dropped.length > 0 ? (
          <Text variant="meta" color="notice">
            {droppedReason(dropped)}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ days: { gap: space.md, paddingBottom: space.md } });
