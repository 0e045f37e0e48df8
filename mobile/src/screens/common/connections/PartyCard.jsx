import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { CallButton } from '@/components/display/CallButton';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { areaAndContact } from './words';

/** The head of a page about the other party: who they are, and a way to ring them. */
export function PartyCard({ name, area, phone, children }) {
  return (
    <Card>
      <ListRow
        left={<Avatar name={name} size={48} />}
        title={name}
        subtitle={areaAndContact(area, phone)}
        right={<CallButton name={name} phone={phone} />}
        style={styles.heading}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 0 } });
