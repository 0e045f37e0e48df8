import { useState } from 'react';

/**
 * The rows to draw for `matching`, which is a part of `all`. While `view` stays the same, no row moves:
 * arrivals go to the end, and an order that stops matching keeps its place with its new status.
 */
export function useSteadyRows(all, matching, view, compare) {
  const [places, setPlaces] = useState({ view, ids: [] });
  const byId = new Map(all.map((order) => [order.id, order]));
  const kept = places.view === view ? places.ids.filter((id) => byId.has(id)) : [];
  const placed = new Set(kept);
  const arrivals = matching.filter((order) => !placed.has(order.id)).sort(compare);
  const ids = [...kept, ...arrivals.map((order) => order.id)];

  if (places.view !== view || arrivals.length > 0) setPlaces({ view, ids });
  return ids.map((id) => byId.get(id));
}
