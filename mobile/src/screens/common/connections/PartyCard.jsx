import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CallButton } from '@/components/connected/CallButton';
import { ListRow } from '@/components/ListRow';
import { useTextScale } from '@/components/useTextScale';
import { areaAndContact } from './words';

// Beyond this the phone number needs the avatar's room.
const LARGEST_TEXT_WITH_AVATAR = 1.3;

/** The head of a page about the other party: who they are, and a way to ring them. */
export function PartyCard({ name, area, phone, children }) {
  const hasRoom = useTextScale() <= LARGEST_TEXT_WITH_AVATAR;
  return (
    <Card>
      <ListRow
        left={hasRoom && <Avatar name={name} size={48} />}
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
