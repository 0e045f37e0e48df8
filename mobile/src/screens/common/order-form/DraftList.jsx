import { useIsFocused } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { slotLabel } from '@rules/slots';
import { Banner } from '@/components/feedback/Banner';
import { useOpen } from '@/hooks/useOpen';
import { existingOrderFor } from './draft';
import { forgetDraft, paramsOf, useSavedDrafts } from './useSavedDrafts';

function DraftBanner({ draft, partner }) {
  const open = useOpen();
  const dispatch = useDispatch();
  // "Not ordered yet" would be untrue of a slot that has an order.
  const isChange = draft.editOrderId || existingOrderFor({ ...draft, entryIds: [] }, partner);
  return (
    <Banner
      kind="neutral"
      icon="create-outline"
      title={isChange ? 'Change not saved yet' : 'Draft, not ordered yet'}
      text={[partner.name, slotLabel(draft.date, draft.slot)].filter(Boolean).join(', ')}
      actions={[
        { label: 'Continue', onPress: () => open('OrderForm', paramsOf(draft)) },
        { label: 'Discard draft', onPress: () => dispatch(forgetDraft(draft.id)) },
      ]}
    />
  );
}

function Drafts({ partnerFor }) {
  return useSavedDrafts().map((draft) => (
    <DraftBanner key={draft.id} draft={draft} partner={partnerFor(draft.party)} />
  ));
}

/**
 * Forms that were left unsent, so that none is mistaken for an order. Hidden behind other screens, where each
 * change to an open form would re-render it. `partnerFor(party)` gives a draft's partner.
 */
export function DraftList({ partnerFor }) {
  return useIsFocused() ? <Drafts partnerFor={partnerFor} /> : null;
}
