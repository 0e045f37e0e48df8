import { useIsFocused } from '@react-navigation/native';
import { slotLabel } from '@rules/slots';
import { Banner } from '@/components/feedback/Banner';
import { useOpen } from '@/hooks/useOpen';
import { partnerFor } from '@/store/partners';
import { holderOf } from '@/screens/common/order-form/draft';
import { isOfUse, originOf, useSavedDrafts } from '@/screens/common/order-form/useSavedDrafts';

function Drafts({ partners }) {
  const open = useOpen();
  const [drafts, forget] = useSavedDrafts();
  // "Not ordered yet" would be untrue of a slot that has an order.
  const isChange = (draft) =>
    draft.editOrderId || holderOf({ ...draft, entryIds: [] }, partnerFor(partners, draft.party));

  return drafts
    .filter(({ draft }) => isOfUse(draft, partners))
    .map(({ params, draft }) => (
      <Banner
        key={originOf(params)}
        kind="neutral"
        icon="create-outline"
        title={isChange(draft) ? 'Change not saved yet' : 'Draft, not ordered yet'}
        text={`${draft.party.distributorName}, ${slotLabel(draft.date, draft.slot)}`}
        actions={[
          { label: 'Continue', onPress: () => open('OrderForm', params) },
          { label: 'Discard draft', onPress: () => forget(params) },
        ]}
      />
    ));
}

/** Forms that were left unsent, lest one be taken for an order. Under an open form it would redraw at each tap. */
export function DraftList({ partners }) {
  return useIsFocused() ? <Drafts partners={partners} /> : null;
}
