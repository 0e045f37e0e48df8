const NONE = [];

const SUPPLY_REMARKS = {
  short: (ordered) => `${ordered} ordered · short`,
  damaged: (ordered) => `${ordered} ordered · damaged`,
};

const keyOf = ({ itemId, unit }) => `${itemId} ${unit}`;
const quantityIn = (lines, line) => lines.find((each) => keyOf(each) === keyOf(line))?.quantity ?? 0;

function supplyRemark(line, orderedLines, changes) {
  const ordered = quantityIn(orderedLines, line);
  if (ordered === line.quantity) return null;
  if (ordered === 0) return 'not ordered';
  const { reason } =
    changes.findLast(({ lines }) => lines.some(({ itemId }) => itemId === line.itemId)) ?? {};
  return SUPPLY_REMARKS[reason]?.(ordered) ?? `${ordered} ordered`;
}

function changeRemark(line, before) {
  const earlier = quantityIn(before, line);
  if (earlier === line.quantity) return null;
  return earlier === 0 ? 'added' : `changed from ${earlier}`;
}

/** The rows of a LineList, each with its `remark`. A line that was wanted or seen, and is gone, stays at 0. */
export function remarkedLines({ lines, orderedLines, changes = NONE, before, remarks }) {
  const rows = new Map(lines.map((line) => [keyOf(line), line]));
  for (const line of [...(orderedLines ?? NONE), ...(before ?? NONE)]) {
    if (!rows.has(keyOf(line))) rows.set(keyOf(line), { ...line, quantity: 0 });
  }
  return [...rows].map(([key, line]) => ({
    ...line,
    key,
    remark: [
      before && changeRemark(line, before),
      orderedLines && supplyRemark(line, orderedLines, changes),
      remarks?.[line.itemId],
    ]
      .filter(Boolean)
      .join(' · '),
  }));
}
