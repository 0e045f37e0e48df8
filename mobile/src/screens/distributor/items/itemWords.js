import { countOf, searchForm } from '@rules/text';

export const UNIT_NAMES = {
  L: 'Litre (L)',
  'ml-pack': 'Pack (ml-pack)',
  crate: 'Crate',
  kg: 'Kilogram (kg)',
};

const usedBy = (count) => `${countOf(count, 'standing order')} ${count === 1 ? 'uses' : 'use'} this item.`;

export const inactiveWarning = ({ standingOrders }) =>
  standingOrders > 0
    ? `${usedBy(standingOrders)} It will be left out until it is active again, and the shops will be told.`
    : null;

export const unitWarning = ({ standingOrders }) =>
  [
    'Quantities in the old unit are not carried over: shops must enter them again. Orders already placed keep their unit.',
    standingOrders > 0 && `${usedBy(standingOrders)} It will be left out until each shop has done so.`,
  ]
    .filter(Boolean)
    .join(' ');

/** What Delete will really do: an item that orders refer to can only be made inactive. */
export function deleteQuestion(item) {
  if (!item.everOrdered && !item.standingOrders) {
    return {
      title: `Delete ${item.name}?`,
      message: 'It has never been ordered, so it will be removed for good.',
      choices: [{ label: 'Delete', variant: 'danger' }],
    };
  }
  const why = item.everOrdered
    ? 'It has been ordered, so it cannot be deleted. Past orders keep its name and price.'
    : 'It is on a standing order, so it cannot be deleted.';
  if (!item.active) {
    return { title: `${item.name} stays inactive`, message: why, choices: [], cancelLabel: 'OK' };
  }
  return {
    title: `Make ${item.name} inactive?`,
    message: [why, inactiveWarning(item)].filter(Boolean).join('\n\n'),
    choices: [{ label: 'Make inactive', variant: 'danger' }],
  };
}

const saveAnyway = (title, message) => ({
  title,
  message,
  choices: [{ label: 'Save anyway' }],
  cancelLabel: 'Keep editing',
});

/** What to ask before `changes` are saved. What an earlier Save `tried` has been asked about already. */
export function saveQuestions({ name, price }, { others, tried }) {
  const isNamed = (thing) => thing?.name !== undefined && searchForm(thing.name) === searchForm(name);
  const namesake = name !== undefined && !isNamed(tried) && others.find(isNamed);
  return [
    namesake &&
      saveAnyway(
        `You already have ${namesake.name}`,
        namesake.active
          ? 'Shops would see two items with the same name.'
          : 'It is inactive. You can open it and make it active again instead.',
      ),
    price === 0 &&
      tried?.price !== 0 &&
      saveAnyway('Give it away free?', 'At a price of 0, shops pay nothing for it.'),
  ].filter(Boolean);
}
