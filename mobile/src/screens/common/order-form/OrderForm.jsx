import { useMemo, useState } from 'react';
import { readText } from '@rules/text-fields';
import { ordersUpTo, usualLines } from '@rules/usual';
import { chosenLinesProblem, mergedLines, repriced } from '@rules/usual-lines';
import { Banner } from '@/components/feedback/Banner';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { useStableCallback } from '@/components/base/useStableCallback';
import { partnerFor } from '@/store/partners';
import { RepeatCard } from '../standing/RepeatCard';
import { DeliveryChoice } from './DeliveryChoice';
import { editedOrder, existingOrderFor, ownEntries } from './draft';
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
export function OrderForm({ params, partners, first, onStartAgain }) {
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const { party, date, slot, lines, note, repeat, editOrderId } = draft;
  const partner = partnerFor(partners, party);
  // Nothing can be ordered without a calendar, so the items wait for it.
  const items = partner.calendar && partner.items;
  const keepNow = useDraftKeeping(params, draft);
  const { place, sending } = usePlacing({ params, partner, setDraft, keepNow, onFailure: setFailure });

  function edit(update) {
    setFailure(null);
    setDraft((before) => ({ ...update(before), touched: true }));
  }
  const editLines = (update) => edit((before) => ({ ...before, lines: update(before.lines) }));

  const isChange =
    Boolean(editOrderId) || ownEntries(draft, partner.allEntries).some(({ state }) => state !== 'refused');
  // Memoised by hand: React Compiler recomputes this at each step, which re-renders every row.
  const earlier = useMemo(
    () => editedOrder({ editOrderId }, partner)?.lines ?? usualLines(ordersUpTo(partner.orders, date), slot),
    [editOrderId, partner, date, slot],
  );
  const obstacle = obstacleOf(draft, partner);
  // Destructured, because the object is new at each step and would re-render the list's header.
  const { order: existingOrder, entry: existingEntry } = existingOrderFor(draft, partner) ?? {};
  const showsRemark = !sending && !obstacle;
  const noteProblem = readText('note', note).problem;
  const problem = chosenLinesProblem(lines, partner.itemsById) ?? (noteProblem && `Note: ${noteProblem}`);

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
          priced={repriced(items ? lines : [], partner.itemsById)}
          currency={partner.currency}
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
        key={`${partner.uid} ${isChange}`}
        items={items}
        lines={lines}
        onChange={editLines}
        currency={partner.currency}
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
              partner={partner}
              partners={partners}
              date={date}
              slot={slot}
              fixed={isChange}
              onEdit={edit}
            />
            {showsRemark ? (
              <SlotRemark
                partner={partner}
                date={date}
                slot={slot}
                order={existingOrder}
                entry={existingEntry}
                repeats={Boolean(repeat)}
                onEdit={edit}
              />
            ) : null}
            {isChange ? null : (
              <LastQuantities
                partner={partner}
                date={date}
                slot={slot}
                onUse={(last) => editLines((before) => mergedLines(before, last))}
              />
            )}
          </>
        }
        empty={partner.connected ? <NoItems partner={partner} /> : null}
        footer={
          <>
            {editOrderId || !partner.calendar ? null : (
              <RepeatCard
                value={repeat}
                onChange={(next) => edit((before) => ({ ...before, repeat: next }))}
                date={date}
                slot={slot}
                today={partner.calendar.today}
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
