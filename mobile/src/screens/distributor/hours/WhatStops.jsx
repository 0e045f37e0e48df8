import { otherSlot } from '@rules/slots';
import { Banner } from '@/components/feedback/Banner';
import { useStandingOrders } from '@/store/api/standingOrders';

function standingSentence(standingOrders, slot) {
  const other = otherSlot(slot);
  const count = standingOrders?.filter(
    (each) => each.slot === slot && (!each.paused || each.resumeOn),
  ).length;
  if (count === undefined) return `Its standing orders stop, and each can be moved to the ${other}.`;
  if (count === 0) return 'No standing order is running in it.';
  return count === 1
    ? `1 standing order stops, with a notice and an offer to move to the ${other}.`
    : `${count} standing orders stop, each with a notice and an offer to move to the ${other}.`;
}

/** What saving will stop, under a slot that has just been switched off. */
export function WhatStops({ slot }) {
  const { data: standingOrders } = useStandingOrders();
  return (
    <Banner
      text={`The ${slot} will take no new orders or edits. Orders already placed stay. ${standingSentence(standingOrders, slot)}`}
    />
  );
}
