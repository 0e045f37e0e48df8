import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { GoneStandingOrder } from '../standing/GoneStandingOrder';
import { useSchedule } from '../standing/useSchedules';
import { useStandingActions } from '../standing/useStandingActions';
import { JoinOffer, Stoppage } from './banners';
import { NextDays } from './NextDays';
import { PauseSheet } from './PauseSheet';
import { WeekCard } from './WeekCard';

function Details({ standingOrder, inputs }) {
  const navigation = useNavigation();
  const actions = useStandingActions({ standingOrder, inputs });
  const [isPausing, setPausing] = useState(false);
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
      <Stoppage {...shared} />
      <WeekCard {...shared} />
      <JoinOffer {...shared} />
      <NextDays {...shared} />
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
        standingOrder={standingOrder}
        inputs={inputs}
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
        {(data) => (data ? <Details key={standingOrderId} {...data} /> : <GoneStandingOrder />)}
      </QueryState>
    </Screen>
  );
}
