import { joinableWith } from '@rules/planning/schedule-week';
import { weekdaysLabel } from '@rules/planning/schedule-words';
import { isOffered, otherSlot } from '@rules/slots';
import { Banner } from '@/components/feedback/Banner';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useOpen } from '@/hooks/useOpen';

/** Why a standing order brings nothing whatever its days, with the way out. */
export function Stoppage({ standingOrder, inputs, actions }) {
  const open = useOpen();
  const { distributorUid, distributorName, slot, listed } = standingOrder;
  if (!inputs.connected) {
    return (
      <Banner
        text={`You are not connected to ${distributorName}. Connect again, then switch this on.`}
        action={{ label: 'Connect', onPress: () => open('Distributor', { distributorUid }) }}
      />
    );
  }
  if (isOffered(inputs.calendar, slot)) return null;
  const other = otherSlot(slot);
  return (
    <Banner
      text={
        listed
          ? `You do not deliver in the ${slot}, so this makes no new orders.`
          : `${distributorName} does not deliver in the ${slot}, so this makes no new orders.`
      }
      action={{
        label: `Move it to the ${other}`,
        onPress: () => actions.edit({ slot: other }, `Standing order moved to the ${other}`),
      }}
    />
  );
}

/** Offers to make one standing order of two that share a slot. */
export function JoinOffer({ standingOrder, inputs, actions }) {
  const confirm = useConfirm();
  const open = useOpen();
  const other = inputs.connected && joinableWith(standingOrder, inputs.standingOrders);
  if (!other) return null;

  async function join() {
    const sure = await confirm({
      title: 'Join the two standing orders?',
      message: 'Every day keeps its quantities. From then on, one pause or one change covers the whole week.',
      choices: [{ label: 'Join them' }],
    });
    if (sure) await actions.join(other);
  }

  return (
    <Banner
      kind="info"
      text={`Another ${other.slot} standing order covers ${weekdaysLabel(other.weekdays)}. Pausing this one does not stop it.`}
      actions={[
        { label: 'Join the two', onPress: join },
        { label: 'See it', onPress: () => open('StandingOrder', { standingOrderId: other.id }) },
      ]}
    />
  );
}
