import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { QueryState } from '@/components/feedback/QueryState';
import { Field } from '@/components/forms/Field';
import { FieldError } from '@/components/forms/FieldError';
import { Segments } from '@/components/forms/Segments';
import { Screen } from '@/components/layout/Screen';
import { TotalBar } from '@/components/layout/TotalBar';
import { useIsOffline } from '@/hooks/useIsOffline';
import { NO_SIGNAL } from '@/screens/common/orders/orderWords';
import { useConnections } from '@/store/api/connections';
import { together } from '@/store/partners';
import { countOf } from '@rules/text';
import { isNamed } from './roundBook';
import { ShopChooser } from './ShopChooser';
import { StopList } from './StopList';
import { useRoundForm } from './useRoundForm';
import { useRounds } from './useRounds';

const PARTS = [
  { value: 'shops', label: 'Shops' },
  { value: 'stops', label: 'Order of stops' },
];

function RoundForm({ round, book, shops }) {
  const offline = useIsOffline();
  const [before] = useState(isNamed(round) ? round : undefined);
  const [part, setPart] = useState(before ? 'stops' : 'shops');
  const form = useRoundForm({ before, book, shops });

  // The name scrolls with the shops, or the keyboard would leave no room for them.
  const nameField = <Field label="Round name" placeholder="Such as Kothrud van" {...form.nameField} />;
  const toolbar = <Segments label="Round" options={PARTS} value={part} onChange={setPart} />;
  const footer = (
    <>
      <FieldError>{form.nameField.error ? 'Check the round’s name, at the top.' : form.error}</FieldError>
      <TotalBar title={countOf(form.stops.length, 'shop')} detail={offline && NO_SIGNAL}>
        <Button title="Save round" busy={form.busy} disabled={offline} onPress={form.save} />
      </TotalBar>
    </>
  );
  const action = before && (
    <IconButton icon="trash-outline" label="Clear round" disabled={offline} onPress={form.clear} />
  );

  return (
    <Screen title={before ? 'Round' : 'New round'} back action={action} toolbar={toolbar} footer={footer}>
      {part === 'shops' ? (
        <ShopChooser
          header={nameField}
          shops={shops}
          book={book}
          round={before}
          chosen={form.stops}
          onChoose={form.choose}
        />
      ) : (
        <StopList header={nameField} form={form} onChooseShops={() => setPart('shops')} />
      )}
    </Screen>
  );
}

/** Makes a round, or edits the one that `params.round` names. */
export function RoundScreen({ route }) {
  const { book, round, query: stops } = useRounds(route.params?.round);
  const shops = useConnections('accepted');
  const query = together([stops, shops], shops.data);
  if (query.data) return <RoundForm round={round} book={book} shops={query.data} />;
  return (
    <Screen title="Round" back scroll>
      <QueryState query={query} />
    </Screen>
  );
}
