import { lineKey } from '@rules/order-changes';
import { amountLabel } from '@rules/order-lines';
import { remarkedLines } from '../quantities/lineRemarks';
import { changeFigure } from './orderWords';

/**
 * An order's lines as FigureLine's props, with those that need a look first. `change` is the order's unseen
 * NetChange, and `large` are its lines that are far above usual.
 */
export function tileLines(order, { change, large = [] }) {
  const usualOf = new Map(large.map((line) => [lineKey(line), `usually ${line.usual}`]));
  const changed = (change?.lines ?? []).map((line) => ({
    key: lineKey(line),
    name: line.name,
    figure: changeFigure(line),
    // A jump from the usual quantity says as much by itself.
    remark: large.some((other) => lineKey(other) === lineKey(line) && other.usual !== line.from)
      ? usualOf.get(lineKey(line))
      : undefined,
  }));
  const others = remarkedLines(order)
    .filter(({ key }) => !changed.some((line) => line.key === key))
    .map(({ key, name, unit, quantity, remark }) => ({
      key,
      name,
      figure: amountLabel(quantity, unit),
      remark: usualOf.get(key) ?? remark,
    }));
  return [...changed, ...others.filter(({ remark }) => remark), ...others.filter(({ remark }) => !remark)];
}
