import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Select } from '@/components/pickers/Select';
import { compareNames } from '@rules/sorting';

/** The distributor that the order goes to. It is a picker when `supplies` holds another to go to. */
export function DistributorChoice({ supply, supplies, subtitle, onChange }) {
  const others = supplies.filter((each) => each.connected && each.uid !== supply.uid);
  const face = (
    <Card rows style={styles.card}>
      <ListRow
        left={<Avatar name={supply.name} />}
        title={supply.name}
        subtitle={subtitle ?? supply.area}
        right={others.length > 0 ? <Icon name="chevron-down" /> : null}
      />
    </Card>
  );
  if (others.length === 0) return face;

  const choices = [supply, ...others].sort((a, b) => compareNames(a.name, b.name));
  return (
    <Select
      label="Distributor"
      options={choices.map(({ uid, name }) => ({ value: uid, label: name }))}
      value={supply.uid}
      onChange={(uid) => uid !== supply.uid && onChange(choices.find((each) => each.uid === uid))}
    >
      {face}
    </Select>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
