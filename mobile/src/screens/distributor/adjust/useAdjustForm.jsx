import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { ChangeLines } from '@/screens/common/orders/ChangeLines';
import { netChange } from '@/screens/common/orders/netChange';
import { markSeen, selectSeenVersion } from '@/store/seen';
import { OUTCOME_UNKNOWN } from '@/store/server/callToWrite';
import { indexItems, linesProblem } from '@rules/order-lines';
import { readText } from '@rules/text-fields';
import { adjusted, isChanged, obviousReason, rowsToAdjust } from './adjustment';
import { whySkipped } from './adjustWords';
import { useAdjust } from './useAdjust';

const changeQuestion = (change) => ({
  title: 'Adjust the changed order?',
  message: 'The quantities that you typed replace these. The others stay as they are now.',
  content: <ChangeLines change={change} />,
  choices: [{ label: 'Save my quantities' }],
});

function problemOf(rows, result) {
  const mistyped = rows.find((row) => row.problem);
  if (mistyped) return `${mistyped.name}: ${mistyped.problem}`;
  const offSale = rows.find((row) => row.isOffSale && row.quantity > 0);
  if (offSale) return `${offSale.name} is no longer on sale. Set it to 0 to save the rest.`;
  return result.lines.length > 0 ? linesProblem(result.lines) : null;
}

/** The state of an AdjustForm. `start` is `{ lines, note }`: what the shop has asked for already. */
export function useAdjustForm(order, items, start) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { adjust, busy } = useAdjust();
  const seenVersion = useSelector((state) => selectSeenVersion(state, order));
  const [openedVersion] = useState(seenVersion ?? order.version);
  const [typed, setTyped] = useState(() =>
    Object.fromEntries(start.lines.map(({ itemId, quantity }) => [itemId, { quantity }])),
  );
  const [chosenReason, setReason] = useState(start.lines.length > 0 ? 'asked' : null);
  const [note, setNote] = useState(start.note ?? '');
  const [failure, setFailure] = useState(null);
  // The order holds still while it is saved, so that the adjustment does not show as someone else's change.
  const [saving, setSaving] = useState(null);
  const [isInDoubt, setInDoubt] = useState(false);
  const shown = saving ?? order;

  const itemsById = indexItems(items ?? []);
  const rows = rowsToAdjust(shown, typed, itemsById);
  const changed = rows.filter(isChanged);
  const reason = chosenReason ?? obviousReason(rows);
  const result = adjusted(shown, rows, reason, itemsById);
  const change = netChange(shown, openedVersion);
  // The order itself can show that a save whose reply was lost has worked.
  const hasArrived = isInDoubt && changed.length === 0;
  const leave = useLeaveGuard(!hasArrived && (changed.length > 0 || note.trim() !== ''));
  const { value: noteToSend, problem: noteProblem } = readText('note', note);

  async function save() {
    const problem =
      problemOf(rows, result) ?? noteProblem ?? (reason ? null : 'Choose why the order changes.');
    setFailure(problem);
    if (problem || (change && !(await confirm(changeQuestion(change))))) return;

    dispatch(markSeen([order]));
    setSaving(order);
    const { data, error } = await adjust({ reason, note: noteToSend || undefined, orders: [result] });
    if (data?.skipped.length === 0) {
      showToast({ text: 'Order adjusted' });
      return leave();
    }
    setSaving(null);
    setInDoubt(error?.code === OUTCOME_UNKNOWN.code);
    setFailure(error?.message ?? whySkipped(data.skipped[0].code));
  }

  const clearingFailure =
    (set) =>
    (...values) => {
      setFailure(null);
      setInDoubt(false);
      set(...values);
    };

  return {
    shown,
    rows,
    changed,
    result,
    change,
    reason,
    note,
    noteProblem,
    failure,
    hasArrived,
    busy,
    save,
    setQuantity: clearingFailure((itemId, next) => setTyped((all) => ({ ...all, [itemId]: next }))),
    setReason: clearingFailure(setReason),
    setNote: clearingFailure(setNote),
  };
}
