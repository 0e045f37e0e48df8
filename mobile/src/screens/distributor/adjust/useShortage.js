import { useState } from 'react';
import { showToast } from '@/components/feedback/toast';
import { useStableCallback } from '@/components/base/useStableCallback';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { sumOf } from '@rules/sums';
import { shortOf } from './adjustment';
import { adjustedSentence, leftSentence } from './adjustWords';
import { claimsLeft, withShares } from './shares';
import { useAdjust } from './useAdjust';

const UNTOUCHED = { own: {} };

/**
 * Shares an item among its `live` Claims. They hold still from the first keystroke, and are sent as they were then.
 * Those that changed meanwhile stay on the screen afterwards, with what is left to give them.
 * `release()` takes in the live Claims again, and keeps what was typed.
 */
export function useShortage(live) {
  const { adjust, busy } = useAdjust();
  const [{ held, have, own }, setDraft] = useState(UNTOUCHED);
  const [settled, setSettled] = useState(() => new Set());
  const [report, setReport] = useState(null);
  const [failure, setFailure] = useState(null);

  const unsettled = live.filter(({ id }) => !settled.has(id));
  const claims = withShares(held ?? unsettled, have?.quantity, own);
  const changed = claims.filter(({ row, share }) => share.quantity !== row.quantity);
  const orders = changed.map(({ order, row, share }) => shortOf(order, row.itemId, share.quantity));
  const shared = sumOf(claims, ({ share }) => share.quantity);
  const leave = useLeaveGuard(Boolean(held) && changed.length > 0);

  function edit(change) {
    setFailure(null);
    setDraft((draft) => ({ ...draft, held: draft.held ?? unsettled, ...change(draft) }));
  }

  // Stable, so that it sees the orders as they are when the reply comes.
  const finish = useStableCallback((sent, available, { adjusted, skipped }) => {
    const left = claimsLeft({ sent, adjusted, skipped }, unsettled);
    const unserved = new Set([...left, ...skipped].map(({ id }) => id));
    if (unserved.size === 0) {
      showToast({ text: adjustedSentence(adjusted.length) });
      return leave();
    }
    const served = sent.filter(({ id }) => !unserved.has(id));
    const named = [...left, ...sent.filter(({ id }) => unserved.has(id))].map(({ order }) => order);
    const remaining = available - sumOf(served, ({ share }) => share.quantity);
    setSettled(new Set([...settled, ...served.map(({ id }) => id)]));
    setDraft({ ...UNTOUCHED, have: { quantity: remaining } });
    setReport({ title: adjustedSentence(adjusted.length), text: leftSentence(named) });
  });

  async function send() {
    edit(() => null);
    const { data, error } = await adjust({ reason: 'short', orders });
    if (error) setFailure(error.message);
    else finish(claims, have?.quantity ?? shared, data);
  }

  return {
    claims,
    orders,
    shared,
    report,
    failure,
    busy,
    send,
    have: have ?? { quantity: shared },
    release: () => setDraft((draft) => ({ ...draft, held: undefined })),
    setHave: (typed) => edit(() => ({ have: typed, own: {} })),
    setShare: (id, typed) => edit((draft) => ({ own: { ...draft.own, [id]: typed } })),
  };
}
