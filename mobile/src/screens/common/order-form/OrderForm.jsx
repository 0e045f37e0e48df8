import { useMemo, useState } from 'react';
import { readText } from '@rules/text-fields';
import { ordersUpTo, usualLines } from '@rules/usual';
import { mergedLines } from '@rules/usual-lines';
import { Banner } from '@/components/feedback/Banner';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { useStableCallback } from '@/components/base/useStableCallback';
import { QuantityList } from '../quantities/QuantityList';
import { RepeatCard } from '../standing/RepeatCard';
import { UnavailableLines } from '../standing/UnavailableLines';
import { DeliveryChoice } from './DeliveryChoice';
import { editedOrder, existingOrderFor, ownEntries } from './draft';
import { followingSlot, usualLinesOf } from './forShop';
import { FormFooter } from './FormFooter';
import { LastQuantities } from './LastQuantities';
import { LineWarnings } from './LineWarnings';
import { obstacleOf } from './obstacles';
import { OrderToAdjust } from './OrderToAdjust';
import { pricedDraft, withLeftOut, withoutLines } from './pricing';
import { SlotRemark } from './SlotRemark';
import { usePlacing } from './usePlacing';
import { useDraftKeeping } from './useSavedDrafts';

const NONE = [];

const OWN_WORDS = { title: 'New order', note: 'Note for the distributor', earlier: 'last time' };
const FOR_SHOP_WORDS = { title: 'Order for a shop', note: 'Note on the order', earlier: 'usually' };

/** The lines to list first, from which ADD starts. */
function earlierLines(partner, editOrderId, date, slot) {
  if (partner.isShop) return usualLinesOf(partner, slot);
  return editedOrder({ editOrderId }, partner)?.lines ?? usualLines(ordersUpTo(partner.orders, date), slot);
}

/**
 * The form itself, for a shop and for a distributor that orders for one.
 * @param {object} props
 * @param {import('@/store/partners').Partner} props.partner The other party: a distributor, or a Shop.
 * @param {import('./draft').Draft} props.first
 * @param {object[]} [props.partners] Others to offer. `onSwitch(partner, draft)` asks for the form of one of them.
 * @param {Function} [props.onStartAgain] Given when the first draft was a saved one.
 * @param {ReactNode} props.noItems Shown in place of an empty catalogue.
 * @param {boolean} [props.goesBack] It ends where it began, not on Orders.
 */
export function OrderForm({ partner, first, partners = NONE, onSwitch, onStartAgain, noItems, goesBack }) {
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState(null);
  const { date, slot, lines, note, repeat, editOrderId } = draft;
  const words = partner.isShop ? FOR_SHOP_WORDS : OWN_WORDS;
  // Nothing can be ordered without a calendar, so the items wait for it.
  const items = partner.calendar && partner.items;
  const keeping = useDraftKeeping(draft);
  const { place, sending } = usePlacing({ goesBack, partner, setDraft, keeping, onFailure: setFailure });

  function edit(update) {
    setFailure(null);
    setDraft(partner.isShop ? (before) => followingSlot(before, update(before), partner) : update);
  }
  const editLines = (update) => edit((before) => ({ ...before, lines: update(before.lines) }));

  const isChange =
    Boolean(editOrderId) || ownEntries(draft, partner.allEntries).some(({ state }) => state !== 'refused');
  // Memoised by hand: React Compiler recomputes this at each step, which re-renders every row.
  const earlier = useMemo(
    () => earlierLines(partner, editOrderId, date, slot),
    [editOrderId, partner, date, slot],
  );
  const obstacle = obstacleOf(draft, partner);
  // Destructured, because the object is new at each step and would re-render the list's header.
  const { order: existingOrder, entry: existingEntry } = existingOrderFor(draft, partner) ?? {};
  const toAdjust = partner.isShop && !sending ? existingOrder : undefined;
  const showsRemark = !sending && !obstacle && !toAdjust;
  const mayRepeat = !editOrderId && partner.calendar && (!partner.isShop || partner.listed);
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

  // Apart from whatever reads the whole draft, or each step would re-render the list and measure its rows.
  const repeatAndNote = (
    <>
      {mayRepeat ? (
        <RepeatCard
          value={repeat}
          onChange={(next) => edit((before) => ({ ...before, repeat: next }))}
          date={date}
          slot={slot}
          today={partner.calendar.today}
        />
      ) : null}
      <Field
        label={words.note}
        hideLabel
        placeholder={words.note}
        value={note}
        onChangeText={(next) => edit((before) => ({ ...before, note: next }))}
        error={noteProblem}
        enterKeyHint="done"
      />
    </>
  );

  const footer = (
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
      <LineWarnings lines={lines} capped={priced.capped} itemsById={partner.itemsById} onChange={editLines} />
    </FormFooter>
  );

  return (
    <Screen title={isChange ? 'Edit order' : words.title} back footer={toAdjust ? null : footer}>
      <QuantityList
        key={isChange}
        items={toAdjust ? NONE : items}
        lines={priced.rows}
        onChange={editLines}
        currency={partner.currency}
        earlier={earlier}
        earlierLabel={editOrderId ? 'ordered' : words.earlier}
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
            {isChange || partner.isShop ? null : (
              <LastQuantities
                partner={partner}
                date={date}
                slot={slot}
                onUse={(last) => editLines((before) => mergedLines(before, last))}
              />
            )}
          </>
        }
        empty={partner.connected && !toAdjust ? noItems : null}
        footer={
          toAdjust ? (
            <OrderToAdjust order={toAdjust} draft={draft} shop={partner} onLeave={keeping.forget} />
          ) : (
            repeatAndNote
          )
        }
      />
    </Screen>
  );
}
