import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '@/components/base/useBackButton';
import { isSlotOpen } from '@rules/slots';
import { isNamed } from '../rounds/roundBook';
import { areasOf, inStopOrder, narrowed, withStatus } from './filters';
import { useBulkMove } from './useBulkMove';
import { useMarks } from './useMarks';
import { useSelection } from './useSelection';
import { useSteadyRows } from './useSteadyRows';

const NO_ORDERS = [];

/** A day's orders as the list shows them: filtered, held still, and ready to be moved together. */
export function useDayList({ date, slot, round, book, status, area, search, calendar, query }) {
  const focused = useIsFocused();
  const [refreshes, setRefreshes] = useState(0);
  const [bulkMoves, setBulkMoves] = useState(0);

  const all = query.data ?? NO_ORDERS;
  const searched = narrowed(book.on(round, all), { area, search });
  const matching = withStatus(
    searched.filter((order) => order.slot === slot),
    status,
  );

  // Rows are sorted again only when the distributor changes the view or a round, refreshes or moves orders.
  const view = [date, slot, round, status, area, search].join('\n');
  const visit = [date, focused, refreshes].join();
  const rows = useSteadyRows(
    all,
    matching,
    [view, visit, bulkMoves, round && book.key].join(),
    inStopOrder(book, round),
  );
  const { marksOf, loadMarks } = useMarks(date, query.data, visit);
  const selection = useSelection(matching, `${date} ${slot}`);
  useBackButton(selection.active && focused, selection.stop);
  const isDue = !calendar || date <= calendar.today;
  const bulk = useBulkMove({
    matching,
    marksOf,
    loadMarks,
    view,
    round,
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
    areas: areasOf(all),
    all,
    searched,
    matching,
    rows,
    isRound: isNamed(round),
    placeOf: book.placeOf,
    view,
    isDue,
    marksOf,
    selection,
    bulk,
    refresh,
  };
}
