import { useState } from 'react';
import { editedLines } from '@rules/order-changes';
import { linesProblem, requestedLines } from '@rules/order-lines';
import { linesDiffer } from '@rules/planning/schedule-change';
import { countOf } from '@rules/text';
import { farAboveUsual } from '@rules/usual';
import { chosenLinesProblem, mistypedLineProblem, repriced } from '@rules/usual-lines';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FieldError } from '@/components/forms/FieldError';
import { Screen } from '@/components/layout/Screen';
import { TotalBar } from '@/components/layout/TotalBar';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { money } from '@/services/deviceFormat';
import { CappedLines } from '../quantities/CappedLines';
import { confirmLargeQuantities } from '../quantities/largeQuantities';
import { QuantityList } from '../quantities/QuantityList';
import { UnavailableLines } from '../standing/UnavailableLines';

/** As `repriced`. On an order that is already made, a line that is left alone stays as it was agreed. */
function priceOf(lines, order, itemsById) {
  const today = repriced(lines, itemsById);
  if (!order) return { ...today, capped: [] };
  const edited = editedLines(order, requestedLines(lines), itemsById);
  const stays = ({ itemId }) => !edited.unavailable.some((line) => line.itemId === itemId);
  return {
    ...edited,
    dropped: today.dropped.map((line) => (stays(line) ? { ...line, why: 'agreed' } : line)),
  };
}

/**
 * The screen of every standing order form: `children` above a catalogue with steppers, and Save.
 * @param {object} props
 * @param {object[]} props.first The lines that it opens with.
 * @param {object[]} props.earlier Lines to list first, each with its quantity after `earlierLabel`.
 * @param {object[]} props.pastOrders With `first` and `earlier`, what a slip of the thumb is measured against.
 * @param {object} [props.order] The order that these lines will change.
 * @param {boolean} [props.hasOtherChanges] Something besides the lines has been changed.
 * @param {boolean} [props.mustBringMilk] At least one line must be on sale.
 * @param {(lines: object[]) => ?string} [props.problemWith] Any other reason not to save.
 * @param {(lines: object[], leave: Function) => Promise} props.onSave
 * @param {{ title: string, onPress: (leave: Function) => void }} [props.reset] A way back to the usual quantities.
 */
export function LinesForm({
  title,
  itemsById,
  currency,
  first,
  earlier,
  earlierLabel,
  pastOrders,
  order,
  hasOtherChanges,
  mustBringMilk,
  problemWith,
  saveTitle = 'Save',
  busy,
  onSave,
  reset,
  children,
}) {
  const [lines, setLines] = useState(first);
  const [hasTried, setTried] = useState(false);
  const [largeLines, setLargeLines] = useState([]);
  const confirm = useConfirm();
  const wanted = requestedLines(lines.filter((line) => line.quantity > 0));
  const leave = useLeaveGuard(hasOtherChanges || linesDiffer(first, wanted));

  const priced = priceOf(lines, order, itemsById);
  // Unavailable lines may be all that is left: they must not block a change of days.
  const problem =
    (mustBringMilk
      ? chosenLinesProblem(lines, itemsById)
      : (mistypedLineProblem(lines, itemsById) ?? linesProblem(lines))) ?? problemWith?.(wanted);

  async function save() {
    setTried(true);
    if (problem) return;
    const large = farAboveUsual(priced.lines, pastOrders, [...earlier, ...first]);
    const confirmed = await confirmLargeQuantities(confirm, large, largeLines);
    if (!confirmed) return;
    setLargeLines(confirmed);
    await onSave(wanted, leave);
  }

  const items = countOf(priced.lines.length, 'item');
  return (
    <Screen
      title={title}
      back
      footer={
        <>
          <CappedLines lines={priced.capped} />
          <FieldError>{hasTried ? problem : null}</FieldError>
          <TotalBar
            caption={order ? items : `${items} · today's prices`}
            total={money(priced.total, currency)}
          >
            <Button title={saveTitle} busy={busy} onPress={save} />
          </TotalBar>
        </>
      }
    >
      <QuantityList
        items={[...itemsById.values()].filter((item) => item.active)}
        lines={lines.map((line) => ({ ...line, unitPrice: itemsById.get(line.itemId)?.price }))}
        onChange={setLines}
        currency={currency}
        earlier={earlier}
        earlierLabel={earlierLabel}
        header={
          <>
            {children}
            <UnavailableLines
              lines={priced.dropped}
              onRemove={(itemId) => setLines(lines.filter((line) => line.itemId !== itemId))}
            />
          </>
        }
        empty={<EmptyState icon="cube-outline" title="No items are on sale now" />}
        footer={
          reset ? (
            <Button
              variant="outline"
              title={reset.title}
              disabled={busy}
              onPress={() => reset.onPress(leave)}
            />
          ) : null
        }
      />
    </Screen>
  );
}
