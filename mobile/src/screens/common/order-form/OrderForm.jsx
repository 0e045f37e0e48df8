import { useMemo, useState } from 'react';
import { readText } from '@rules/text-fields';
import { ordersUpTo, usualLines } from '@rules/usual';
import { chosenLinesProblem, mergedLines, repriced } from '@rules/usual-lines';
import { Banner } from '@/components/feedback/Banner';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { useStableCallback } from '@/components/base/useStableCallback';
import { supplyFor } from '@/store/api/supplies';
import { RepeatCard } from '../standing/RepeatCard';
import { DeliveryChoice } from './DeliveryChoice';
import { editedOrder, holderOf, ownEntries } from './draft';
import { FormFooter } from './FormFooter';
import { LastQuantities } from './LastQuantities';
import { NoItems } from './NoItems';
import { obstacleOf } from './obstacles';
import { QuantityList } from '../quantities/QuantityList';
import { SlotRemark } from './SlotRemark';
import { usePlacing } from './usePlacing';
import { useDraftKeeping } from './useSavedDrafts';

const NOTE = 'Note for the distributor';

/** The form itself, from its `first` draft on. `onStartAgain` is given when that draft was a saved one. */
export function OrderForm({ params, supplies, first, onStartAgain }) {
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const { party, date, slot, lines, note, repeat, editOrderId } = draft;
  const supply = supplyFor(supplies, party);
  // Nothing can be ordered without a calendar, so the items wait for it.
  const items = supply.calendar && supply.items;
  const keepNow = useDraftKeeping(params, draft);
  const { place, sending } = usePlacing({ params, supply, setDraft, keepNow, onFailure: setFailure });

  function edit(update) {
    setFailure(null);
    setDraft((before) => ({ ...update(before), touched: true }));
  }
  const editLines = (update) => edit((before) => ({ ...before, lines: update(before.lines) }));

  const isChange =
    Boolean(editOrderId) || ownEntries(draft, supply.entries).some(({ state }) => state === 'waiting');
  // Left to the compiler, this is made anew at each step, and every row with it.
  const earlier = useMemo(
    () => editedOrder({ editOrderId }, supply)?.lines ?? usualLines(ordersUpTo(supply.orders, date), slot),
    [editOrderId, supply, date, slot],
  );
  const obstacle = obstacleOf(draft, supply);
  // Taken apart, because the parts stay the same from step to step, and so does the list's header.
  const { order: heldOrder, entry: heldEntry } = holderOf(draft, supply) ?? {};
  const showsRemark = !sending && !obstacle;
  const noteProblem = readText('note', note).problem;
  const problem = chosenLinesProblem(lines, supply.itemsById) ?? (noteProblem && `Note: ${noteProblem}`);

  function startAgain() {
    keepNow();
    onStartAgain();
  }

  const submit = useStableCallback(() => {
    setTried(Boolean(problem));
    if (!problem) place(draft);
  });

  return (
    <Screen
      title={isChange ? 'Edit order' : 'New order'}
      back
      footer={
        <FormFooter
          date={date}
          slot={slot}
          priced={repriced(items ? lines : [], supply.itemsById)}
          currency={supply.currency}
          obstacle={obstacle}
          error={failure ?? (tried ? problem : null)}
          onEdit={edit}
          button={{
            title: isChange ? 'Save changes' : 'Place order',
            busy: sending,
            disabled: Boolean(obstacle) || !items,
            onPress: submit,
          }}
        />
      }
    >
      <QuantityList
        key={`${supply.uid} ${isChange}`}
        items={items}
        lines={lines}
        onChange={editLines}
        currency={supply.currency}
        earlier={earlier}
        earlierLabel={editOrderId ? 'ordered' : 'last time'}
        header={
          <>
            {onStartAgain ? (
              <Banner
                kind="neutral"
                text="Your draft is back."
                action={{ label: 'Start again', onPress: startAgain }}
              />
            ) : null}
            <DeliveryChoice
              supply={supply}
              supplies={supplies}
              date={date}
              slot={slot}
              fixed={isChange}
              onEdit={edit}
            />
            {showsRemark ? (
              <SlotRemark
                supply={supply}
                date={date}
                slot={slot}
                order={heldOrder}
                entry={heldEntry}
                repeats={Boolean(repeat)}
                onEdit={edit}
              />
            ) : null}
            {isChange ? null : (
              <LastQuantities
                supply={supply}
                date={date}
                slot={slot}
                onUse={(last) => editLines((before) => mergedLines(before, last))}
              />
            )}
          </>
        }
        empty={supply.connected ? <NoItems supply={supply} /> : null}
        footer={
          <>
            {editOrderId || !supply.calendar ? null : (
              <RepeatCard
                value={repeat}
                onChange={(next) => edit((before) => ({ ...before, repeat: next }))}
                date={date}
                slot={slot}
                today={supply.calendar.today}
              />
            )}
            <Field
              label={NOTE}
              hideLabel
              placeholder={NOTE}
              value={note}
              onChangeText={(next) => edit((before) => ({ ...before, note: next }))}
              error={noteProblem}
              enterKeyHint="done"
            />
          </>
        }
      />
    </Screen>
  );
}
