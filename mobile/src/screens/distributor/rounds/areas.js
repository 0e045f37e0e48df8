import { compareText } from '@rules/sorting';
import { searchForm } from '@rules/text';

// "Karve Nagar", "karvenagar" and "Karve-Nagar." are one place.
const areaKey = (area) => searchForm(area ?? '').replace(/[\s.,'’()/-]/g, '');

function commonestSpelling(shops) {
  const counts = new Map();
  for (const { retailerArea } of shops) counts.set(retailerArea, (counts.get(retailerArea) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || compareText(a[0], b[0]))[0][0];
}

/** Connections by their shops' area, as `{ key, name, shops }`. Those without one come last, and have no `name`. */
export function groupByArea(connections) {
  const groups = new Map(connections.map(({ retailerArea }) => [areaKey(retailerArea), []]));
  for (const connection of connections) groups.get(areaKey(connection.retailerArea)).push(connection);
  return [...groups]
    .sort(([a], [b]) => Number(a === '') - Number(b === '') || compareText(a, b))
    .map(([key, shops]) => ({ key, name: key ? commonestSpelling(shops) : null, shops }));
}
