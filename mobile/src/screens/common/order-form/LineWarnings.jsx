import { linesLabel } from '@rules/order-lines';
import { droppedReason } from '@rules/planning/schedule-words';
import { repriced } from '@rules/usual-lines';
import { Banner } from '@/components/feedback/Banner';
import { CappedLines } from '../quantities/CappedLines';
import { withLeftOut, withoutLines } from './pricing';

/** The typed lines that the total does not hold in full. `onChange` is given an updater of `lines`. */
export function LineWarnings({ lines, capped, itemsById, onChange }) {
  const leftOut = lines.filter((line) => line.leftOut);
  const { lines: back, dropped } = repriced(leftOut, itemsById);
  const remove = (some) => ({ label: 'Remove', onPress: () => onChange((all) => withoutLines(all, some)) });
  const addBack = { label: 'Add back', onPress: () => onChange((all) => withLeftOut(all, back, false)) };
  return (
    <>
      {dropped.length > 0 ? (
        <Banner text={`Left out: ${droppedReason(dropped)}`} action={remove(dropped)} />
      ) : null}
      {back.length > 0 ? (
        <Banner
          kind="info"
          text={`Left out, but available again: ${linesLabel(back)}`}
          actions={[addBack, remove(back)]}
        />
      ) : null}
      <CappedLines lines={capped} />
    </>
  );
}
