import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/base/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { Select } from '@/components/pickers/Select';
import { compareNames } from '@rules/sorting';

/** The distributor that the order goes to. It is a picker when `partners` holds another to go to. */
export function DistributorChoice({ partner, partners, subtitle, onChange }) {
  const others = partners.filter((each) => each.connected && each.uid !== partner.uid);
  const face = (
    <Card rows style={styles.card}>
      <ListRow
        left={<Avatar name={partner.name} />}
        title={partner.name}
        subtitle={subtitle ?? partner.area}
        right={others.length > 0 ? <Icon name="chevron-down" /> : null}
      />
    </Card>
  );
  if (others.length === 0) return face;

  const choices = [partner, ...others].sort((a, b) => compareNames(a.name, b.name));
  return (
    <Select
      label="Distributor"
      options={choices.map(({ uid, name }) => ({ value: uid, label: name }))}
      value={partner.uid}
      onChange={(uid) => uid !== partner.uid && onChange(choices.find((each) => each.uid === uid))}
    >
      {face}
    </Select>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
