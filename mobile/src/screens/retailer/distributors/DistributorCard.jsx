import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/display/Avatar';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Row';
import { StatusChip } from '@/components/display/StatusChip';
import { space } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { useOpen } from '@/hooks/useOpen';
import { areaAndContact } from '@/screens/common/connections/words';
import { momentLabel } from '@/services/deviceFormat';
import { useRecentOrders } from '@/store/api/orders';
import { useStandingOrders } from '@/store/api/standingOrders';
import { countOf } from '@rules/text';
import { statusOf } from '@/screens/common/connections/relations';
import { RequestActions } from './RequestActions';
import { VerifiedLabel } from './VerifiedLabel';

// Beside its chip, a longer name would be squeezed to a word a line.
const LONGEST_NAME_BESIDE_CHIP = 24;

function progressOf(relation, standingOrders, now) {
  const { distributor, connection } = relation;
  const status = statusOf(relation);
  if (status === 'pending') return `Requested ${momentLabel(connection.requestedAt, now)}`;
  const standing = standingOrders.filter(({ distributorUid }) => distributorUid === distributor.uid);
  return status === 'accepted' && standing.length > 0
    ? countOf(standing.length, 'standing order')
    : distributor.area;
}

/** A distributor with the action that fits: in the shop's list, or as the `match` of a search. */
export function DistributorCard({ relation, match }) {
  const { uid: distributorUid, businessName, area } = relation.distributor;
  const open = useOpen();
  const now = useServerNow();
  const status = statusOf(relation);
  const accepted = status === 'accepted';
  const { data: standingOrders = [] } = useStandingOrders();
  const neverOrdered = useRecentOrders(distributorUid, { skip: !accepted }).data?.length === 0;
  const openPage = () => open('Distributor', { distributorUid });
  const chip = status && <StatusChip status={status} />;
  const isLongName = businessName.length > LONGEST_NAME_BESIDE_CHIP;

  return (
    <Card highlighted={Boolean(match)} aria-live={match ? 'polite' : undefined}>
      <ListRow
        left={<Avatar name={businessName} />}
        title={businessName}
        subtitle={match ? areaAndContact(area, match.key) : progressOf(relation, standingOrders, now)}
        right={!isLongName && chip}
        onPress={accepted || status === 'disconnected' || status === 'withdrawn' ? openPage : undefined}
        style={styles.heading}
      >
        {isLongName && chip && <Row style={styles.chip}>{chip}</Row>}
      </ListRow>
      {match && <VerifiedLabel match={match} />}
      <RequestActions relation={relation} prominent={Boolean(match)} />
      {neverOrdered && (
        <Button title="Place first order" onPress={() => open('OrderForm', { distributorUid })} />
      )}
      {match && accepted && (
        <Button title="Open" variant={neverOrdered ? 'outline' : 'primary'} onPress={openPage} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: 0 }, chip: { marginTop: space.xs } });
