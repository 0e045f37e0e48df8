import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useConnectionMove } from '@/screens/common/connections/useConnectionMove';
import { ANOTHER_SHOP, useJoining } from '../listed-shops/useJoining';

/**
 * The requests `answered` on this visit, by id, and the ways to answer one: `answer(request, status)`, and
 * `acceptAs(request, listed)` for a shop that is in the book already.
 */
export function useAnswers() {
  const [answered, setAnswered] = useState({});
  const [move] = useConnectionMove();
  const { ask, join } = useJoining();
  useFocusEffect(useCallback(() => () => setAnswered({}), []));

  async function send(request, status, write, outcome) {
    const { id, retailerPhone, listedMatch } = request;
    setAnswered((all) => ({ ...all, [id]: { ...request, sending: status } }));
    const moved = await write();
    // The phone and the match are kept so that the card keeps its height.
    setAnswered(({ [id]: _sent, ...others }) =>
      moved
        ? { ...others, [id]: { ...moved, retailerPhone, listedMatch, isAnswered: true, ...outcome } }
        : others,
    );
  }

  const decide = (request, status) => send(request, status, () => move(request, status));

  async function acceptAs(request, listed, options) {
    const choice = await ask(request, listed, options);
    if (choice === ANOTHER_SHOP) await decide(request, 'accepted');
    else if (choice) await send(request, 'accepted', () => join(request, listed), { joined: listed });
  }

  const answer = (request, status) =>
    status === 'accepted' && request.listedMatch
      ? acceptAs(request, request.listedMatch, { offersAnother: true })
      : decide(request, status);

  return { answered, answer, acceptAs };
}
