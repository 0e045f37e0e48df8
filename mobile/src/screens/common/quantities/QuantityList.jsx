import { createContext, startTransition, use, useState } from 'react';
import { matchingNames } from '@rules/text';
import { afterNextFrame } from '@/components/base/afterFrame';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { List } from '@/components/layout/List';
import { MOST_WITHOUT_SEARCH, SearchField } from '@/components/forms/SearchField';
import { QuantityRow } from './QuantityRow';

// A long catalogue starts folded, so that what follows the list stays within reach.
const SHOWN_WHEN_FOLDED = 20;
const NONE = [];

const idsOf = (lines) => lines.map((line) => line.itemId);
const byItem = (lines) => new Map(lines.map((line) => [line.itemId, line]));

// In a context, so that a step re-renders rows without FlashList measuring them all again.
const ChosenLinesContext = createContext(null);

/** Within a QuantityList, its lines by item id. */
export const useChosenLines = () => use(ChosenLinesContext);

function ItemRow(props) {
  return <QuantityRow {...props} line={useChosenLines().get(props.item.id)} />;
}

function withFirst(items, ids) {
  const places = new Map([...new Set(ids)].map((id, place) => [id, place]));
  const placeOf = (item) => places.get(item.id) ?? places.size;
  return [...items].sort((a, b) => placeOf(a) - placeOf(b));
}

function shownItems(items, leadingIds, search, unfolded) {
  const ordered = withFirst(items, leadingIds);
  if (search) return matchingNames(ordered, search);
  return unfolded ? ordered : ordered.slice(0, Math.max(SHOWN_WHEN_FOLDED, new Set(leadingIds).size));
}

/**
 * A catalogue with a stepper for each item. `onChange` is given an updater of `lines`, as a state setter is.
 * `earlier` are lines to list first: each shows its quantity after `earlierLabel`, and ADD starts from it.
 * A line with an `agreedPrice` shows that in place of its item's.
 */
export function QuantityList({
  items = NONE,
  lines,
  onChange,
  currency,
  earlier = NONE,
  earlierLabel = 'last time',
  header,
  footer,
  empty,
}) {
  const [search, setSearch] = useState('');
  const [unfolded, setUnfolded] = useState(false);
  // Chosen items move to the top only when the search changes, so that no row moves while it is tapped.
  const [chosen, setChosen] = useState({ search, ids: idsOf(lines) });
  if (chosen.search !== search) setChosen({ search, ids: idsOf(lines) });
  const [activeIds, setActiveIds] = useState(NONE);

  const shown = shownItems(items, [...idsOf(earlier), ...chosen.ids], search, unfolded);
  const earlierOf = byItem(earlier);

  // Shows a row's quick-add buttons. Hiding those of a row above moves this one up, which would slide "+10"
  // under a thumb that is tapping "+". So only typing hides any, and only one row's, to keep this row in view.
  function activate(id, how) {
    const placeOf = (itemId) => shown.findIndex((item) => item.id === itemId);
    const withThisRow = (ids) => {
      const above = ids.filter((other) => placeOf(other) < placeOf(id));
      const next = [...(how === 'typing' ? above.slice(0, -1) : above), id];
      return next.join() === ids.join() ? ids : next;
    };
    // The number is drawn first, and the rows make room a moment later.
    afterNextFrame(() => startTransition(() => setActiveIds(withThisRow)));
  }

  return (
    <ChosenLinesContext value={byItem(lines)}>
      <List
        joined
        data={shown}
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            earlier={earlierOf.get(item.id)}
            earlierLabel={earlierLabel}
            currency={currency}
            isFirst={index === 0}
            isLast={index === shown.length - 1}
            showsQuickAdd={activeIds.includes(item.id)}
            onChange={onChange}
            onActivate={activate}
          />
        )}
        header={
          <>
            {header}
            {items.length > MOST_WITHOUT_SEARCH || search ? (
              <SearchField label="Search items" value={search} onChangeText={setSearch} />
            ) : null}
          </>
        }
        empty={search ? <EmptyState icon="search-outline" title="No item has that name" /> : empty}
        footer={
          <>
            {!search && shown.length < items.length ? (
              <Button
                variant="outline"
                title={`Show all ${items.length} items`}
                onPress={() => setUnfolded(true)}
              />
            ) : null}
            {footer}
          </>
        }
      />
    </ChosenLinesContext>
  );
}
