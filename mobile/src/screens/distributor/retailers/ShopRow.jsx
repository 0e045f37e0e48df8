import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { CallButton } from '@/components/display/CallButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/base/Text';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { placeLabel } from '../rounds/roundBook';

/** `place` is the shop's Stop, if it is on a round. */
export function ShopRow({ connection, place }) {
  const { id, retailerName: name, retailerArea, retailerPhone, hasOrdered, listed } = connection;
  const open = useOpen();
  const tomorrow = hasOrdered ? 'Ordered for tomorrow' : 'No order for tomorrow';
  return (
    <Card rows style={styles.card}>
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={[listed && 'No app', place ? placeLabel(place) : retailerArea].filter(Boolean).join(' · ')}
        onPress={() => open('Retailer', { connectionId: id })}
        style={styles.shop}
      >
        <Text variant="meta" color={hasOrdered ? 'success' : 'pending'}>
          {tomorrow}
        </Text>
      </ListRow>
      <CallButton name={name} phone={retailerPhone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shop: { flex: 1, paddingVertical: space.xs },
});
