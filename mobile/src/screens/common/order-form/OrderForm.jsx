import { useMemo, useState } from 'react';
import { readText } from '@rules/text-fields';
import { ordersUpTo, usualLines } from '@rules/usual';
import { mergedLines } from '@rules/usual-lines';
import { Banner } from '@/components/feedback/Banner';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { useStableCallback } from '@/components/base/useStableCallback';
import { partnerFor, usePartnerQueries } from '@/store/partners';
import { QuantityList } from '../quantities/QuantityList';
import { RepeatCard } from '../standing/RepeatCard';
import { UnavailableLines } from '../standing/UnavailableLines';
import { DeliveryChoice } from './DeliveryChoice';
import { editedOrder, existingOrderFor, ownEntries } from './draft';
import { FormFooter } from './FormFooter';
import { LastQuantities } from './LastQuantities';
import { LineWarnings } from './LineWarnings';
import { NoItems } from './NoItems';
import { obstacleOf } from './obstacles';
import { pricedDraft, withLeftOut, withoutLines } from './pricing';
import { SlotRemark } from './SlotRemark';
import { usePlacing } from './usePlacing';
import { useDraftKeeping } from './useSavedDrafts';

const NOTE = 'Note for the distributor';

/**
 * The form itself, from its `first` draft on. `onSwitch(partner, draft)` asks for another partner's form.
 * `onStartAgain` is given when the first draft was a saved one. With `goesBack` it ends where it began, not on Orders.
 */
export function OrderForm({ partners, first, onSwitch, onStartAgain, goesBack }) {
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const { party, date, slot, lines, note, repeat, editOrderId } = draft;
  const partner = partnerFor(partners, party);
  // Nothing can be ordered without a calendar, so the items wait for it.
  const items = partner.calendar && partner.items;
  usePartnerQueries(partner);
  const keeping = useDraftKeeping(draft);
  const { place, sending } = usePlacing({ goesBack, partner, setDraft, keeping, onFailure: setFailure });

  function edit(update) {
    setFailure(null);
    setDraft(update);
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
  const priced = pricedDraft(items ? draft : { ...draft, lines: [] }, partner);
  // Marked, so that a line which was shown as left out does not come back by itself with its item.
  if (priced.dropped.length > 0) setDraft({ ...draft, lines: withLeftOut(lines, priced.dropped, true) });
  const problem = priced.problem ?? (noteProblem && `Note: ${noteProblem}`);
  const agreedOnly = priced.agreedOnly.length > 0 ? priced.agreedOnly : undefined;

  const switchTo = useStableCallback((other) => {
    keeping.keepNow();
    onSwitch(other, draft);
  });

  function startAgain() {
    keeping.forget();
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
          priced={priced}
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
        >
          <LineWarnings
            lines={lines}
            capped={priced.capped}
            itemsById={partner.itemsById}
            onChange={editLines}
          />
        </FormFooter>
      }
    >
      <QuantityList
        key={isChange}
        items={items}
        lines={priced.rows}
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
              onSwitch={switchTo}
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
            {agreedOnly ? (
              <UnavailableLines
                lines={agreedOnly.map((line) => ({ ...line, why: 'agreed' }))}
                onRemove={(itemId) => editLines((before) => withoutLines(before, [{ itemId }]))}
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
