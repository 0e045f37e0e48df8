import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/forms/Segments';
import { useOpen } from '@/hooks/useOpen';
import { useSummary } from '@/store/api/orders';
import { ConnectedList } from './ConnectedList';
import { RemindBar } from './RemindBar';
import { RequestList } from './RequestList';
import { useSegment } from './useSegment';
import { useShopFilters } from './useShopFilters';

export function RetailerListScreen({ route, navigation }) {
  const open = useOpen();
  const { data: summary } = useSummary();
  const [segment, setSegment] = useSegment({ route, navigation }, summary);
  const filters = useShopFilters({ route, navigation });
  const segments = [
    { value: 'requests', label: 'Requests', badge: summary?.requests },
    { value: 'connected', label: summary?.connected ? `Connected · ${summary.connected}` : 'Connected' },
  ];

  return (
    <Screen
      title="Retailers"
      action={
        <Row>
          <IconButton
            outlined
            icon="qr-code-outline"
            color="accent"
            label="Invite"
            onPress={() => open('Invite')}
          />
          <Button
            variant="outline"
            compact
            icon="person-add-outline"
            title="Add shop"
            onPress={() => open('AddShop')}
          />
        </Row>
      }
      toolbar={<Segments label="Retailers" options={segments} value={segment} onChange={setSegment} />}
      footer={segment === 'connected' && filters.notOrderedFor && <RemindBar filters={filters} />}
    >
      {segment === 'connected' ? (
        <ConnectedList filters={filters} searchable={summary?.connected !== 0} />
      ) : (
        <RequestList />
      )}
    </Screen>
  );
}
