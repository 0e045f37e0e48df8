import { useIsFocused } from '@react-navigation/native';
import { slotLabel } from '@rules/slots';
import { Banner } from '@/components/feedback/Banner';
import { useOpen } from '@/hooks/useOpen';
import { partnerFor } from '@/store/partners';
import { existingOrderFor } from '@/screens/common/order-form/draft';
import { isDraftUsable, originOf, useSavedDrafts } from '@/screens/common/order-form/useSavedDrafts';

function Drafts({ partners }) {
  const open = useOpen();
  const [drafts, forget] = useSavedDrafts();
  // "Not ordered yet" would be untrue of a slot that has an order.
  const isChange = (draft) =>
    draft.editOrderId || existingOrderFor({ ...draft, entryIds: [] }, partnerFor(partners, draft.party));

  return drafts
    .filter(({ draft }) => isDraftUsable(draft, partners))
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

/**
 * Forms that were left unsent, so that none is mistaken for an order. Hidden behind other screens, where each
 * change to an open form would re-render it.
 */
export function DraftList({ partners }) {
  return useIsFocused() ? <Drafts partners={partners} /> : null;
}
