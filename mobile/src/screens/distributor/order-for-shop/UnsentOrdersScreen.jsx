import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { DraftList } from '@/screens/common/order-form/DraftList';
import { useSavedDrafts } from '@/screens/common/order-form/useSavedDrafts';
import { EntryCard } from '@/screens/common/queue/EntryCard';
import { sendQueue } from '@/store/queue/sender';
import { useShopFinder } from '@/store/shops';
import { useUnsent } from './useUnsent';

export function UnsentOrdersScreen() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const shopFor = useShopFinder();
  const { problems, waiting } = useUnsent();
  const rows = [...problems, ...waiting];
  const isEmpty = useSavedDrafts().length + rows.length === 0;
  return (
    <Screen title="Unsent orders" back scroll onRefresh={() => dispatch(sendQueue())}>
      {rows.map(({ entry, shop }) => (
        <EntryCard key={entry.id} partner={shop} entry={entry} />
      ))}
      <DraftList partnerFor={shopFor} />
      {isEmpty ? (
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing is waiting"
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : null}
    </Screen>
  );
}
