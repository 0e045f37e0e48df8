// When a shop is reminded of its usual order. A phone sets its own alarms, and the server reminds browsers.
import { MINUTE_MS } from '../dates.js';
import { slotLabel } from '../slots.js';
import { offersOn } from './usual-offer.js';

/** A shop that has stopped opening the app is not reminded for ever. */
export const DAYS_REMINDED = 4;

/** How many minutes before ordering closes a shop may ask to be reminded. */
export const REMINDER_LEADS = [
  { value: 30, label: '30 minutes' },
  { value: 60, label: '1 hour' },
  { value: 180, label: '3 hours' },
  { value: 540, label: '9 hours' },
];

export const reminderInstant = ({ closesAt }, lead) => Date.parse(closesAt) - lead * MINUTE_MS;

/** The usual orders of the next days that are not placed yet, each with the instant `at` to remind of it. */
export const remindersFor = (partner, lead, after = Date.parse(partner.calendar.now)) =>
  partner.calendar.days
    .slice(0, DAYS_REMINDED)
    .flatMap(({ date }) => offersOn(partner, date))
    .map((offer) => ({ ...offer, at: reminderInstant(offer, lead) }))
    .filter(({ at }) => at > after);

export function reminderPush(distributorName, { deliveryDate, slot }, lead) {
  const left = REMINDER_LEADS.find(({ value }) => value === lead).label;
  return {
    title: 'You have not ordered yet',
    body: `${distributorName}, ${slotLabel(deliveryDate, slot)}. Ordering closes in ${left}.`,
    target: { type: 'day', id: deliveryDate },
  };
}
