import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { repetitionsAhead } from '@rules/schedule';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Text } from '@/components/base/Text';
import { useOpen } from '@/hooks/useOpen';
import { DayRow } from './DayRow';
import { DeletedStandingOrder } from './DeletedStandingOrder';
import { PauseSheet } from './PauseSheet';
import { StandingOrderCard } from './StandingOrderCard';
import { useSchedule } from './useSchedules';
import { useStandingActions } from './useStandingActions';

function Details({ standingOrder, inputs }) {
  const navigation = useNavigation();
  const open = useOpen();
  const actions = useStandingActions({ standingOrder, inputs });
  const [isPausing, setPausing] = useState(false);
  const { today } = inputs.calendar;
  const ahead = repetitionsAhead(standingOrder, inputs).filter(({ date }) => date > today);
  // One sentence says more than a row for each day that is stopped for the same reason.
  const days = ahead.every(({ state }) => state === 'paused' || state === 'disconnected') ? [] : ahead;
  const shared = { standingOrder, inputs, actions };

  function pauseUntil(date) {
    setPausing(false);
    actions.pause(date);
  }

  async function remove() {
    if (await actions.remove()) navigation.goBack();
  }

  return (
    <>
      {inputs.connected ? null : (
        <Banner
          text={`You are not connected to ${standingOrder.distributorName}. Connect again, then switch this on.`}
          action={{
            label: 'Connect',
            onPress: () => open('Distributor', { distributorUid: standingOrder.distributorUid }),
          }}
        />
      )}
      <StandingOrderCard {...shared} />
      <SectionTitle title="Next 14 days" />
      <Card rows={days.length > 0}>
        {days.length === 0 ? <Text color="secondary">Nothing comes in the next 14 days.</Text> : null}
        {days.map((repetition, place) => (
          <Fragment key={repetition.date}>
            {place > 0 ? <Divider /> : null}
            <DayRow repetition={repetition} {...shared} />
          </Fragment>
        ))}
      </Card>
      <ButtonRow>
        <Button
          variant="outline"
          icon="pause"
          title="Pause until…"
          disabled={!inputs.connected}
          onPress={() => setPausing(true)}
        />
        <Button
          variant="neutral"
          icon="trash-outline"
          title="Delete"
          busy={actions.busy === 'delete'}
          onPress={remove}
        />
      </ButtonRow>
      <PauseSheet
        visible={isPausing}
        onClose={() => setPausing(false)}
        today={today}
        resumeOn={standingOrder.resumeOn}
        onPause={pauseUntil}
      />
    </>
  );
}

export function StandingOrderScreen({ route }) {
  const { standingOrderId } = route.params;
  const query = useSchedule(standingOrderId);
  return (
    <Screen title="Standing order" back scroll onRefresh={query.refetch}>
      <QueryState query={query}>
        {(data) => (data ? <Details key={standingOrderId} {...data} /> : <DeletedStandingOrder />)}
      </QueryState>
    </Screen>
  );
}
