import { useEffect, useRef, useState } from 'react';
import { ChipRow } from '@/components/layout/ChipRow';
import { FilterChip } from '@/components/forms/FilterChip';
import { SearchField } from '@/components/forms/SearchField';
import { Segments } from '@/components/forms/Segments';
import { slotLook, statusLook } from '@/constants/looks';
import { OPEN_STATUSES, ORDER_STATUSES, isCountedOrder } from '@rules/order-status';
import { SLOTS } from '@rules/slots';
import { RoundPicker } from '../rounds/RoundPicker';
import { withStatus } from './filters';

/** Slot, round, status and search. `orders` are the day's that the round, area and search leave, and give the counts. */
export function DayFilters({ orders, loaded, slot, status, search, book, round, onShow }) {
  const [askedToSearch, setSearching] = useState(false);
  const searching = askedToSearch || search !== '';
  const onSearch = (text) => onShow({ search: text || undefined });
  // No counts while loading, since a zero would say that nobody has ordered.
  const withCount = (label, joint, count) => (loaded ? label + joint + count : label);
  const counted = status ? withStatus(orders, status) : orders.filter(isCountedOrder);
  const segments = SLOTS.map((value) => ({
    value,
    label: withCount(slotLook(value).label, ' · ', counted.filter((order) => order.slot === value).length),
  }));
  const inSlot = orders.filter((order) => order.slot === slot);
  const chips = ORDER_STATUSES.map((value) => ({ value, count: withStatus(inSlot, value).length })).filter(
    ({ value, count }) => count > 0 || value === status || OPEN_STATUSES.includes(value),
  );

  // A counter on the Dashboard can choose a chip that lies past the edge of the screen.
  const chipRow = useRef(null);
  const isLateChip = Boolean(status) && !OPEN_STATUSES.includes(status);
  const showChosen = () => isLateChip && chipRow.current.scrollToEnd({ animated: false });
  useEffect(() => {
    if (isLateChip) chipRow.current.scrollToEnd({ animated: false });
    else chipRow.current.scrollTo({ x: 0, animated: false });
  }, [isLateChip]);

  function toggleSearch() {
    onSearch('');
    setSearching(!searching);
  }

  return (
    <>
      <Segments label="Slot" options={segments} value={slot} onChange={(value) => onShow({ slot: value })} />
      <ChipRow ref={chipRow} onContentSizeChange={showChosen}>
        <RoundPicker book={book} round={round} onChange={(value) => onShow({ round: value })} />
        <FilterChip icon="search" label="Search shops" selected={searching} onPress={toggleSearch} />
        <FilterChip title="All" selected={!status} onPress={() => onShow({ status: undefined })} />
        {chips.map(({ value, count }) => (
          <FilterChip
            key={value}
            title={withCount(statusLook(value).label, ' ', count)}
            selected={value === status}
            onPress={() => onShow({ status: value })}
          />
        ))}
      </ChipRow>
      {searching ? (
        <SearchField label="Shop name" autoFocus={askedToSearch} value={search} onChangeText={onSearch} />
      ) : null}
    </>
  );
}
