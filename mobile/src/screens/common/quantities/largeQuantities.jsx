import { Comparison } from './Comparison';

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
