// What the order form asks before it sends, each as a question for `confirm`.
import { rhythmOf } from '@rules/schedule-words';
import { slotLabel } from '@rules/slots';
import { Comparison } from '../quantities/Comparison';
import { contentsOf } from './draft';

export const NO_REPEAT_ON_EDIT = 'An edit does not repeat: to start Repeat, choose a day with no order.';

/** Answers "edit", "replace" or "open". */
export function askAboutExistingOrder(existing, draft, lines) {
  const title = `You already have an order for ${slotLabel(draft.date, draft.slot)}`;
  const content = (
    <Comparison titles={['Ordered', 'New']} before={contentsOf(existing).lines} after={lines} />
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
    existing.order && draft.repeat && NO_REPEAT_ON_EDIT,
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
