// What to ask before a standing order is changed. `previewChange` says what would happen, as the server does it.
import { dateAfter, dateLabel } from '@rules/dates';
import { isListedShop } from '@rules/listed-shops';
import { previewChange } from '@rules/planning/schedule-follow';
import { staysAsItIs } from '@rules/planning/schedule-words';
import { dayOf } from '@rules/slots';
import { listOf } from '@rules/text';
import { otherPartyName, stillComing } from './words';

/** The value of the choice that leads to the shop holiday. Any other is the rest of the request's body. */
export const HOLIDAY = 'holiday';

const KEEP = { madeOrders: 'keep' };
const FOLLOW = { madeOrders: 'follow' };

/** An order that the job makes while the question is open follows too, or the answer would be false. */
export const followFromTomorrow = ({ calendar }) => ({ ...FOLLOW, followFrom: dateAfter(calendar.today, 1) });

const LABELS = {
  save: {
    plain: 'Save',
    keep: (count) => (count > 1 ? 'Save and keep the orders' : 'Save and keep the order'),
    cancel: (dates) => `Save and cancel ${dates}`,
    move: (dates) => `Save and move ${dates}`,
    update: (dates) => `Save and update ${dates}`,
  },
  pause: {
    plain: 'Pause',
    keep: (count) => (count > 1 ? 'Pause and keep the orders' : 'Pause and keep the order'),
    cancel: (dates) => `Pause and cancel ${dates}`,
  },
  delete: {
    plain: 'Delete',
    keep: (count) => (count > 1 ? 'Delete and keep the orders' : 'Delete and keep the order'),
    cancel: (dates) => `Delete and cancel ${dates}`,
  },
};

const datesOf = (steps) => listOf(steps.map(({ order }) => dateLabel(order.deliveryDate)));

const STEP_SENTENCES = {
  cancel: (date) => `The order for ${date} would be cancelled.`,
  move: (date) => `The order for ${date} would be moved.`,
  update: (date) => `The order for ${date} would be updated.`,
};

// Only an edit can do one thing to one order and another to the next. Its question then names each.
const areAlike = (steps) => steps.every(({ action }) => action === steps[0].action);

const followLabel = (steps, labels) =>
  areAlike(steps) ? labels[steps[0].action](datesOf(steps)) : `Save and change ${datesOf(steps)}`;

function choicesFor(possible, labels, inputs) {
  const fromTomorrow = followFromTomorrow(inputs);
  if (possible.length === 0) return [{ label: labels.plain, value: fromTomorrow }];
  // Today's milk is usually still wanted, so it gets a choice of its own.
  const later = possible.filter(({ order }) => order.deliveryDate > inputs.calendar.today);
  return [
    later.length > 0 && { label: followLabel(later, labels), value: fromTomorrow },
    later.length < possible.length && { label: followLabel(possible, labels), value: FOLLOW },
    { label: labels.keep(possible.length), value: KEEP },
  ].filter(Boolean);
}

const alreadyMade = (steps) =>
  steps.length > 1
    ? `The orders for ${datesOf(steps)} are already made, and will come as ordered unless you say otherwise.`
    : `The order for ${datesOf(steps)} is already made, and will come as ordered unless you say otherwise.`;

/** The orders that no longer match, as `{ sentences, choices, steps }`, and all else that `comes`. */
function aboutMadeOrders(standingOrder, request, inputs, labels) {
  const preview = previewChange(standingOrder, { ...request, ...FOLLOW }, inputs);
  const steps = preview.steps.filter((step) => !step.isAutomatic);
  const possible = steps.filter((step) => !step.obstacle);
  return {
    steps,
    sentences: [
      ...(possible.length > 0 ? [alreadyMade(possible)] : []),
      ...(areAlike(possible) ? [] : possible.map((step) => STEP_SENTENCES[step.action](datesOf([step])))),
      ...possible.filter((step) => step.shortfall).map((step) => `${step.shortfall}.`),
      ...steps.filter((step) => step.obstacle).map((step) => staysAsItIs(step.order, step.obstacle)),
    ],
    choices: choicesFor(possible, labels, inputs),
    comes: preview.comes.filter(({ order }) => !steps.some((step) => step.order.id === order?.id)),
  };
}

/** What else arrives while this standing order is stopped: until `resumeOn`, or as far as the calendar goes. */
function whatElseComes(standingOrder, comes, resumeOn, { calendar }) {
  const meanwhile = comes.filter(({ date }) => !resumeOn || date < resumeOn);
  if (meanwhile.length > 0) return stillComing(standingOrder, meanwhile);
  const name = otherPartyName(standingOrder);
  const until = resumeOn && dayOf(calendar, resumeOn) && dateLabel(resumeOn);
  if (isListedShop(standingOrder.retailerUid)) {
    return until
      ? `Nothing else goes to ${name} before ${until}.`
      : `Nothing else goes to ${name} in the next 14 days.`;
  }
  return until
    ? `Nothing else comes from ${name} before ${until}.`
    : `Nothing else comes from ${name} in the next 14 days.`;
}

const paragraphs = (...groups) =>
  groups
    .map((sentences) => sentences.join(' '))
    .filter(Boolean)
    .join('\n\n');

/** Null when the edit touches no order that is already made. */
export function askBeforeEdit(standingOrder, fields, inputs) {
  const { steps, sentences, choices } = aboutMadeOrders(standingOrder, fields, inputs, LABELS.save);
  return steps.length > 0
    ? { title: 'Save this standing order?', message: paragraphs(sentences), choices }
    : null;
}

export function askBeforePause(standingOrder, fields, inputs) {
  const { sentences, choices, comes } = aboutMadeOrders(standingOrder, fields, inputs, LABELS.pause);
  const rest = [whatElseComes(standingOrder, comes, fields.resumeOn, inputs)];
  const question = { title: 'Pause this standing order?', message: paragraphs(sentences, rest), choices };
  if (isListedShop(standingOrder.retailerUid)) return question;
  return {
    ...question,
    message: paragraphs(sentences, rest, [
      'Closing the shop? A holiday stops the milk from every distributor.',
    ]),
    choices: [...choices, { label: 'Set a shop holiday instead', value: HOLIDAY, variant: 'neutral' }],
  };
}

export function askBeforeDelete(standingOrder, inputs) {
  const { sentences, choices, comes } = aboutMadeOrders(
    standingOrder,
    { deletes: true },
    inputs,
    LABELS.delete,
  );
  return {
    title: 'Delete this standing order?',
    message: paragraphs(
      ['It will make no more orders.', ...sentences],
      [whatElseComes(standingOrder, comes, null, inputs)],
    ),
    choices: choices.map((choice, place) => ({ ...choice, variant: place ? 'dangerOutline' : 'danger' })),
  };
}

export const askBeforeFinalSkip = (date) => ({
  title: `Skip ${dateLabel(date)}?`,
  message: 'It can no longer be ordered, so you cannot undo this.',
  choices: [{ label: 'Skip and cancel the order', value: {}, variant: 'danger' }],
});

export const askAboutClash = ({ message }) => ({
  title: 'That day is taken',
  message: `${message}.`,
  choices: [{ label: 'Open that one' }],
});
