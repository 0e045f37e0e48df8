import { useIsFocused } from '@react-navigation/native';
import { Banner } from '@/components/feedback/Banner';
import { useOpen } from '@/hooks/useOpen';
import { useQueue } from '@/hooks/useQueue';
import { useSavedDrafts } from '@/screens/common/order-form/useSavedDrafts';
import { useUnsent } from './useUnsent';

function Counts({ drafts }) {
  const open = useOpen();
  const { problems, waiting } = useUnsent();
  const refused = problems.filter(({ entry }) => entry.state === 'refused').length;
  const counts = [
    refused > 0 && `Not sent: ${refused}`,
    problems.length > refused && `To check: ${problems.length - refused}`,
    waiting.length > 0 && `Waiting to sync: ${waiting.length}`,
    drafts > 0 && `Drafts: ${drafts}`,
  ].filter(Boolean);
  if (counts.length === 0) return null;
  return (
    <Banner
      kind={problems.length > 0 ? 'error' : 'neutral'}
      icon={problems.length > 0 ? undefined : 'cloud-upload-outline'}
      text={counts.join(' · ')}
      action={{ label: 'See them', onPress: () => open('UnsentOrders') }}
    />
  );
}

// Gathering the shops walks every cached order, so it is left until there is something to count.
function WhenAny() {
  const drafts = useSavedDrafts().length;
  return useQueue().length + drafts > 0 ? <Counts drafts={drafts} /> : null;
}

/** Counts what the distributor has entered that is not in the book as entered. */
export const UnsentBanner = () => (useIsFocused() ? <WhenAny /> : null);
