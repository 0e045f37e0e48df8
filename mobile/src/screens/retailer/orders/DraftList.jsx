import { useIsFocused } from '@react-navigation/native';
import { Banner } from '@/components/Banner';
import { useOpen } from '@/navigation/useOpen';
import { originOf, useSavedDrafts } from '../order-form/useSavedDrafts';
import { slotLabel } from '../slotWords';

function Drafts({ supplies }) {
  const open = useOpen();
  const [drafts, forget] = useSavedDrafts();
  const isStillOfUse = ({ party, date }) =>
    supplies.some(({ uid, calendar }) => uid === party.distributorUid && calendar?.today <= date);

  return drafts
    .filter(({ draft }) => isStillOfUse(draft))
    .map(({ params, draft }) => (
      <Banner
        key={originOf(params)}
        kind="neutral"
        icon="create-outline"
        title={draft.editOrderId ? 'Change not saved yet' : 'Draft, not ordered yet'}
        text={`${draft.party.distributorName}, ${slotLabel(draft.date, draft.slot)}`}
        actions={[
          { label: 'Continue', onPress: () => open('OrderForm', params) },
          { label: 'Discard draft', onPress: () => forget(params) },
        ]}
      />
    ));
}

/** Forms that were left unsent, lest one be taken for an order. Under an open form it would redraw at each tap. */
export function DraftList({ supplies }) {
  return useIsFocused() ? <Drafts supplies={supplies} /> : null;
}
