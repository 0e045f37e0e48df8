import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/base/Icon';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { CardSlice } from '@/components/layout/CardSlice';
import { List } from '@/components/layout/List';
import { Row } from '@/components/layout/Row';
import { space } from '@/constants/theme';
import { countOf } from '@rules/text';
import { matchingConnections } from '../order-for-shop/matchingConnections';
import { groupByArea } from './areas';

const BOXES = { true: 'checkbox', mixed: 'remove-circle', false: 'square-outline' };

// Not a ListRow, which drops its picture under large text.
function TickRow({ checked, title, subtitle, style, onPress }) {
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={[styles.row, style]}>
      <Icon name={BOXES[checked]} size={22} color={checked ? 'accent' : 'secondary'} />
      <View style={styles.wide}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </View>
    </Touchable>
  );
}

/** Ticks shops for a `round`, a whole area at a time or one by one. */
export function ShopChooser({ header, shops, book, round, chosen, onChoose }) {
  const [search, setSearch] = useState('');
  const [openKey, setOpenKey] = useState(null);
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const isChosen = ({ id }) => chosenIds.has(id);
  const otherRoundOf = (shop) =>
    book.placeOf(shop)?.round === round ? undefined : book.placeOf(shop)?.round;

  const isSearching = search.trim() !== '';
  const isOpen = ({ key }) => isSearching || key === openKey;
  const rows = groupByArea(matchingConnections(shops, search)).flatMap((area) => [
    { id: `area ${area.key}`, area },
    ...(isOpen(area) ? area.shops : []),
  ]);

  function areaRow(area) {
    const name = area.name ?? 'No area';
    const ticked = area.shops.filter(isChosen);
    const free = area.shops.filter((shop) => isChosen(shop) || !otherRoundOf(shop));
    // A tick on an area takes shops from other rounds only when it has no others.
    const offered = free.length > 0 ? free : area.shops;
    const isWhole = ticked.length === offered.length;
    const counts = [
      countOf(area.shops.length, 'shop'),
      ticked.length > 0 && ticked.length < area.shops.length && `${ticked.length} chosen`,
      free.length < area.shops.length && `${area.shops.length - free.length} on another round`,
    ];
    return (
      <Row>
        <TickRow
          checked={ticked.length > 0 && (ticked.length === area.shops.length || 'mixed')}
          title={name}
          subtitle={counts.filter(Boolean).join(' · ')}
          onPress={() => onChoose(offered, !isWhole, area.name)}
          style={styles.wide}
        />
        {isSearching ? null : (
          <IconButton
            icon={isOpen(area) ? 'chevron-up' : 'chevron-down'}
            size={20}
            color="secondary"
            label={`Shops in ${name}`}
            aria-expanded={isOpen(area)}
            onPress={() => setOpenKey(isOpen(area) ? null : area.key)}
          />
        )}
      </Row>
    );
  }

  function shopRow(shop) {
    const other = otherRoundOf(shop);
    return (
      <TickRow
        checked={isChosen(shop)}
        title={shop.retailerName}
        subtitle={other && (isChosen(shop) ? `Moves here from ${other}` : `On ${other}`)}
        onPress={() => onChoose([shop], !isChosen(shop))}
        style={styles.shop}
      />
    );
  }

  return (
    <List
      joined
      data={rows}
      getItemType={({ area }) => (area ? 'area' : 'shop')}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
          {item.area ? areaRow(item.area) : shopRow(item)}
        </CardSlice>
      )}
      header={
        <>
          {header}
          <SearchField
            label="Search shops"
            placeholder="Name, area or number"
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
      empty={<EmptyState icon="search" title="No shop matches" text="Try its name, area or number." />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  wide: { flex: 1 },
  shop: { paddingLeft: space.xxl + space.sm },
});
