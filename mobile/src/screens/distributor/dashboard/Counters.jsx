import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { StatTile } from '@/components/display/StatTile';
import { statusLook } from '@/constants/looks';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';

/** A date's five counters. Each opens the orders that it counts. */
export function Counters({ date, counts }) {
  const open = useOpen();
  const tile = (status, icon) => (
    <StatTile
      title={statusLook(status).label}
      value={counts[status]}
      icon={icon}
      tone={statusLook(status).tone}
      onPress={() => open('Orders', { date, status })}
    />
  );

  return (
    <View style={styles.tiles}>
      <StatTile
        title="Total orders"
        value={counts.total}
        icon="receipt"
        onPress={() => open('Orders', { date })}
      />
      <ButtonRow>
        {tile('pending', 'time')}
        {tile('confirmed', 'checkmark')}
      </ButtonRow>
      <ButtonRow>
        {tile('delivered', 'checkmark-done')}
        {tile('cancelled', 'close')}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { gap: space.md } });
