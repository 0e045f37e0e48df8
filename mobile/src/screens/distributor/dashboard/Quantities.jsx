import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/buttons/Button';
import { FilterChip } from '@/components/forms/FilterChip';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { slotLook } from '@/constants/looks';
import { space } from '@/constants/theme';
import { useOpen } from '@/hooks/useOpen';
import { useUser } from '@/hooks/useUser';
import { QuantityTable } from '@/screens/common/quantities/QuantityTable';
import { shareText } from '@/screens/common/sharing';
import { wholeNumber } from '@/services/deviceFormat';
import { useItems } from '@/store/api/items';
import { indexItems } from '@rules/order-lines';
import { SLOTS } from '@rules/slots';
import { plantRows, plantText } from './plantOrder';

const ORDERED = { key: 'ordered', title: 'Ordered', width: 48 };
const TO_COME = [
  { key: 'standing', title: 'Standing', width: 54 },
  { key: 'likely', title: 'Likely', width: 38 },
];
const IN_ALL = { key: 'total', title: 'In all', width: 36, strong: true };
const BY_SLOT = SLOTS.map((slot) => ({ key: slot, title: slotLook(slot).label, width: 48 }));

function columnsFor(rows, slot) {
  const toCome = TO_COME.filter(({ key }) => rows.some((row) => row[key] > 0));
  if (toCome.length > 0) return [ORDERED, ...toCome, IN_ALL];
  return slot ? [{ ...ORDERED, strong: true }] : [...BY_SLOT, IN_ALL];
}

function asShown(row, columns) {
  const figure = (key) => `${key === 'likely' && row.likely > 0 ? '~' : ''}${wholeNumber(row[key])}`;
  return { ...row, remark: row.crates, ...Object.fromEntries(columns.map(({ key }) => [key, figure(key)])) };
}

const estimateSentence = (shops) =>
  shops === 1
    ? 'Likely is an estimate: the usual order of 1 shop that has not ordered yet.'
    : `Likely is an estimate: the usual orders of ${shops} shops that have not ordered yet.`;

/** What to ask of the plant for the date of a dashboard's `figures`. */
export function Quantities({ figures }) {
  const open = useOpen();
  const { uid, businessName } = useUser();
  const itemsById = indexItems(useItems(uid).data ?? []);
  const [slot, setSlot] = useState(null);
  const rows = plantRows(figures, slot, itemsById);
  const columns = columnsFor(rows, slot);
  const hasAny = rows.length > 0 || plantRows(figures, null, itemsById).length > 0;
  const likelyShops = figures.likelyShops?.[slot ?? 'total'];

  return (
    <Card>
      <Row between wrap>
        <Text variant="cardTitle" role="heading" aria-level={2}>
          Quantities
        </Text>
        {rows.length > 0 ? (
          <Button
            variant="link"
            icon="share-outline"
            title="Share"
            label="Share quantities"
            onPress={() => shareText(plantText(figures, slot, itemsById, businessName))}
            style={styles.link}
          />
        ) : null}
      </Row>
      {hasAny ? (
        <Row wrap style={styles.slots}>
          {[null, ...SLOTS].map((each) => (
            <FilterChip
              key={each ?? 'both'}
              title={each ? slotLook(each).label : 'Both'}
              selected={each === slot}
              onPress={() => setSlot(each)}
            />
          ))}
        </Row>
      ) : null}
      {rows.length > 0 ? (
        <QuantityTable label="Quantities" rows={rows.map((row) => asShown(row, columns))} columns={columns} />
      ) : (
        <Text color="secondary">{hasAny ? 'No orders for this slot' : 'No orders for this day'}</Text>
      )}
      {rows.some((row) => row.standing > 0) ? (
        <Text variant="meta">Standing is what standing orders are still to order.</Text>
      ) : null}
      {likelyShops > 0 ? (
        <>
          <Text variant="meta">{estimateSentence(likelyShops)}</Text>
          <Button
            variant="link"
            icon="storefront-outline"
            title="See those shops"
            onPress={() => open('RetailerList', { segment: 'connected', notOrderedFor: figures.date })}
            style={styles.link}
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginVertical: -space.sm },
  slots: { rowGap: 0 },
});
