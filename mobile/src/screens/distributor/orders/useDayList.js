import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '@/components/base/useBackButton';
import { isSlotOpen } from '@rules/slots';
import { areasOf, narrowed, withStatus } from './filters';
import { useBulkMove } from './useBulkMove';
import { useSelection } from './useSelection';
import { useChangeKinds, useSteadyRows } from './useSteadyList';

const NO_ORDERS = [];

/** A day's orders as the list shows them: filtered, held still, and ready to be moved together. */
export function useDayList({ date, slot, status, calendar, query }) {
  const focused = useIsFocused();
  const [area, setArea] = useState(null);
  const [search, setSearch] = useState('');
  const [refreshes, setRefreshes] = useState(0);
  const [bulkMoves, setBulkMoves] = useState(0);

  const all = query.data ?? NO_ORDERS;
  const searched = narrowed(all, { area: area?.value, search });
  const matching = withStatus(
    searched.filter((order) => order.slot === slot),
    status,
  );

  // Rows are sorted again only when the distributor changes the view, refreshes or moves orders.
  const view = [date, slot, status, area?.value, search].join('\n');
  const visit = [date, focused, refreshes].join();
  const rows = useSteadyRows(all, matching, [view, visit, bulkMoves].join());
  const changeKindOf = useChangeKinds(query.data, visit);
  const selection = useSelection(matching, `${date} ${slot}`);
  useBackButton(selection.active && focused, selection.stop);
  const isDue = !calendar || date <= calendar.today;
  const bulk = useBulkMove({
    matching,
    changeKindOf,
    view,
    isDue,
    slotIsOpen: !calendar || isSlotOpen(calendar, date, slot),
    onMoved() {
      selection.stop();
      setBulkMoves((count) => count + 1);
    },
  });

  async function refresh() {
    await query.refetch();
    setRefreshes((count) => count + 1);
  }

  return {
    area,
    setArea,
    areas: areasOf(all),
    search,
    setSearch,
    all,
    searched,
    matching,
    rows,
    view,
    isDue,
    changeKindOf,
    selection,
    bulk,
    refresh,
  };
}
