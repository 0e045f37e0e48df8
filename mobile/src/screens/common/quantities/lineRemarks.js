import { lineKey, suppliedAndWanted } from '@rules/order-changes';

const NONE = [];

const SUPPLY_REMARKS = {
  short: (ordered) => `${ordered} ordered · short`,
  damaged: (ordered) => `${ordered} ordered · damaged`,
};

function supplyRemark({ quantity, wanted, reason }) {
  if (wanted === quantity) return null;
  return wanted === 0 ? 'not ordered' : (SUPPLY_REMARKS[reason]?.(wanted) ?? `${wanted} ordered`);
}

function changeRemark(line, before) {
  const earlier = before.find((each) => lineKey(each) === lineKey(line))?.quantity ?? 0;
  if (earlier === line.quantity) return null;
  return earlier === 0 ? 'added' : `changed from ${earlier}`;
}

/** The rows of a LineList, each with its `remark`. A line that was wanted or seen, and is gone, stays at 0. */
export function remarkedLines({ lines, orderedLines, changes, before, remarks }) {
  const rows = new Map(
    suppliedAndWanted({ lines, orderedLines, changes }).map((line) => [lineKey(line), line]),
  );
  for (const line of before ?? NONE) {
    if (!rows.has(lineKey(line))) rows.set(lineKey(line), { ...line, quantity: 0, wanted: 0 });
  }
  return [...rows].map(([key, line]) => ({
    ...line,
    key,
    remark: [before && changeRemark(line, before), supplyRemark(line), remarks?.[line.itemId]]
      .filter(Boolean)
      .join(' · '),
  }));
}
