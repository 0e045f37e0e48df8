import { useUser } from '@/hooks/useUser';
import { useItems } from '@/store/api/items';
import { cratesLabel } from '@rules/crates';
import { indexItems } from '@rules/order-lines';

/** Gives `withCrates(row)` for the rows of `loadOf`: their whole `quantity`, and that in crates as a `remark`. */
export function useCrates() {
  const itemsById = indexItems(useItems(useUser().uid).data ?? []);
  return (row) => {
    const whole = { ...row, quantity: row.pending + row.confirmed + row.delivered };
    return { ...whole, remark: cratesLabel(whole, itemsById.get(row.itemId)) };
  };
}
