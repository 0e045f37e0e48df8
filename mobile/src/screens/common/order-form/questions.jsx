// What the order form asks before it sends, each as a question for `confirm`.
import { rhythmOf } from '@rules/planning/schedule-words';
import { slotLabel } from '@rules/slots';
import { Text } from '@/components/base/Text';
import { money } from '@/services/deviceFormat';
import { Comparison } from '../quantities/Comparison';
import { contentsOf } from './draft';

export const NO_REPEAT_ON_EDIT = 'An edit does not repeat: to start Repeat, choose a day with no order.';

/** An order beside the draft that would take its place: the quantities, and the notes if they differ. */
function BothVersions({ titles, order, lines, note }) {
  const notes = [order.note ?? '', note.trim()];
  return (
    <>
      <Comparison titles={titles} before={order.lines} after={lines} />
      {notes[0] === notes[1] ? null : (
        <>
          <Text>{notes[0] ? `Note on the order: ${notes[0]}` : 'The order has no note.'}</Text>
          <Text>{notes[1] ? `Your note: ${notes[1]}` : 'Yours has no note.'}</Text>
        </>
      )}
    </>
  );
}

/** Answers "edit", "replace" or "open". The third argument is the PricedDraft that "replace" would send. */
export function askAboutExistingOrder(existing, draft, { requested: lines, total }) {
  const when = slotLabel(draft.date, draft.slot);
  const title = draft.party.retailerUid
    ? `This shop already has an order for ${when}`
    : `You already have an order for ${when}`;
  const content = (
    <BothVersions titles={['Ordered', 'New']} order={contentsOf(existing)} lines={lines} note={draft.note} />
  );
  if (existing.order && existing.order.status !== 'pending') {
    const { status } = existing.order;
    const advice =
      status === 'confirmed'
        ? `You can call ${draft.party.distributorName} from the order.`
        : 'If you want this one as well, go back and place it again.';
    const message = `It is ${status}, so it cannot be edited. ${advice}`;
    return { title, message, content, choices: [{ label: 'Open order', value: 'open' }] };
  }

  const remarks = [
    existing.order ? 'You can edit it instead.' : 'It is waiting to sync. You can edit it instead.',
    lines.length > 0 && `The new one comes to ${money(total, draft.party.currency)}.`,
    existing.order && draft.repeat && NO_REPEAT_ON_EDIT,
  ];
  const choices = [
    { label: 'Edit existing order', value: 'edit' },
    ...(lines.length > 0 ? [{ label: 'Replace it with the new one', value: 'replace' }] : []),
  ];
  return { title, message: remarks.filter(Boolean).join(' '), content, choices };
}

export const askToOverwrite = (order, draft, lines) => ({
  title: 'This order was changed meanwhile',
  message: 'It is not as it was when you began.',
  content: <BothVersions titles={['Ordered', 'Yours']} order={order} lines={lines} note={draft.note} />,
  choices: [{ label: 'Use my quantities' }],
});

/** Answers "edit" or "once". */
export const askAboutStandingOrder = (standingOrder, { isShop }) => ({
  title: isShop ? 'This shop already has a standing order then' : 'You already have a standing order then',
  message: `${standingOrder ? `${rhythmOf(standingOrder)}. ` : ''}Two cannot share a weekday and a slot.`,
  choices: [
    { label: 'Edit standing order', value: 'edit' },
    { label: 'Order once, without Repeat', value: 'once' },
  ],
});

export const askToOrderOnce = (shop) => ({
  title: 'This order cannot repeat',
  message: `${shop.name} now has the app, and keeps its own standing orders.`,
  choices: [{ label: 'Order once' }],
});
