// What the order form asks before it sends, each as a question for `confirm`.
import { rhythmOf } from '@rules/schedule-words';
import { slotLabel } from '@rules/slots';
import { Comparison } from './Comparison';
import { contentsOf } from './draft';

const askIfMeant = (large) => ({
  title: 'Much more than usual',
  message: 'Please check before you order.',
  content: (
    <Comparison
      titles={['Usual', 'Now']}
      before={large.map((line) => ({ ...line, quantity: line.usual }))}
      after={large}
    />
  ),
  choices: [{ label: 'Yes, that is right' }],
  cancelLabel: 'Change it',
});

const signOf = ({ itemId, quantity }) => `${quantity} ${itemId}`;

/**
 * Asks about those of the `large` lines that are not in `meant`, the shop's earlier answers.
 * Resolves to `meant` with the new ones, or to null when the shop wants to change them.
 */
export async function askOnceIfMeant(confirm, large, meant) {
  const unasked = large.filter((line) => !meant.includes(signOf(line)));
  if (unasked.length === 0) return meant;
  return (await confirm(askIfMeant(unasked))) && [...meant, ...unasked.map(signOf)];
}

export const NO_REPEAT_ON_EDIT = 'An edit does not repeat: to start Repeat, choose a day with no order.';

/** Answers "edit", "replace" or "open". */
export function askAboutHolder(holder, draft, lines) {
  const title = `You already have an order for ${slotLabel(draft.date, draft.slot)}`;
  const content = <Comparison titles={['Ordered', 'New']} before={contentsOf(holder).lines} after={lines} />;
  if (holder.order && holder.order.status !== 'pending') {
    const { status } = holder.order;
    const wayOn =
      status === 'confirmed'
        ? `You can call ${draft.party.distributorName} from the order.`
        : 'If you want this one as well, go back and place it again.';
    const message = `It is ${status}, so it cannot be edited. ${wayOn}`;
    return { title, message, content, choices: [{ label: 'Open order', value: 'open' }] };
  }

  const remarks = [
    holder.order ? 'You can edit it instead.' : 'It is waiting to sync. You can edit it instead.',
    holder.order && draft.repeat && NO_REPEAT_ON_EDIT,
  ];
  const choices = [
    { label: 'Edit existing order', value: 'edit' },
    ...(lines.length > 0 ? [{ label: 'Replace it with the new one', value: 'replace' }] : []),
  ];
  return { title, message: remarks.filter(Boolean).join(' '), content, choices };
}

export const askToOverwrite = (order, lines) => ({
  title: 'This order was changed meanwhile',
  message: 'It has other quantities than when you began.',
  content: <Comparison titles={['Ordered', 'Yours']} before={order.lines} after={lines} />,
  choices: [{ label: 'Use my quantities' }],
});

/** Answers "edit" or "once". */
export const askAboutStandingOrder = (standingOrder) => ({
  title: 'You already have a standing order then',
  message: `${standingOrder ? `${rhythmOf(standingOrder)}. ` : ''}Two cannot share a weekday and a slot.`,
  choices: [
    { label: 'Edit standing order', value: 'edit' },
    { label: 'Order once, without Repeat', value: 'once' },
  ],
});
