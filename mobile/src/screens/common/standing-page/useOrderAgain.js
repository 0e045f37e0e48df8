import { useDispatch } from 'react-redux';
import { slotLabel } from '@rules/slots';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { submitOffer } from '../order-form/submitAsShown';
import { otherPartyName, partyParams } from '../standing/words';

/** Gives `orderAgain(offer)`, which places an offer between a standing order's two parties. */
export function useOrderAgain(standingOrder) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const name = otherPartyName(standingOrder);
  const party = {
    ...partyParams(standingOrder),
    ...(standingOrder.listed ? { retailerName: name } : { distributorName: name }),
    currency: standingOrder.currency,
  };

  return async function orderAgain(offer) {
    const { state, error, declined } = await dispatch(submitOffer(offer, party, confirm));
    if (state === 'sent')
      showToast({ text: `Order placed for ${slotLabel(offer.deliveryDate, offer.slot)}` });
    else if (state === 'failed' || (state === 'refused' && !declined))
      showToast({ kind: 'error', text: error.message });
  };
}
