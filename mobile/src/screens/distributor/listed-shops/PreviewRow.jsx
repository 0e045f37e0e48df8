import { StyleSheet } from 'react-native';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { space } from '@/constants/theme';
import { areaAndContact } from '@/screens/common/connections/words';

const LONGEST_QUOTE = 120;

/** One PastedRow. `onToggle` takes a shop out, or puts in one that was left out. */
export function PreviewRow({ row: { number, text, kind, shop, problem }, goesIn, onToggle }) {
  const name = shop?.businessName ?? text.slice(0, LONGEST_QUOTE);
  const toggle = goesIn ? (
    <IconButton icon="close" size={20} color="secondary" label={`Leave out ${name}`} onPress={onToggle} />
  ) : (
    <Button variant="link" title="Add it" label={`Add it: ${name}`} style={styles.add} onPress={onToggle} />
  );
  return (
    <Card rows>
      <ListRow
        left={
          <Text variant="meta" style={styles.number}>
            Row {number}
          </Text>
        }
        title={name}
        subtitle={shop && areaAndContact(shop.area, shop.phone)}
        right={shop && kind !== 'known' ? toggle : null}
        style={styles.row}
      >
        {goesIn ? null : (
          <Text variant="meta" color={kind === 'wrong' ? 'danger' : 'pending'}>
            {problem ?? 'Left out by you'}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  number: { minWidth: 44 },
  add: { minWidth: 44 },
});
