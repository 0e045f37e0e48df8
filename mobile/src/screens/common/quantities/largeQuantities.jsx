import { Comparison } from './Comparison';

const largeQuantityQuestion = (large) => ({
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

const keyOf = ({ itemId, quantity }) => `${quantity} ${itemId}`;

/**
 * Asks about those of the `large` lines that are not in `confirmed`, the shop's earlier answers.
 * Resolves to `confirmed` with the new ones, or to null when the shop wants to change them.
 */
export async function confirmLargeQuantities(confirm, large, confirmed) {
  const unasked = large.filter((line) => !confirmed.includes(keyOf(line)));
  if (unasked.length === 0) return confirmed;
  return (await confirm(largeQuantityQuestion(unasked))) && [...confirmed, ...unasked.map(keyOf)];
}
