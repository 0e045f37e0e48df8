import { useState } from 'react';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useForm } from '@/hooks/useForm';
import { useSaveStops } from '@/store/api/rounds';
import { LIMITS } from '@rules/limits';
import { searchForm } from '@rules/text';
import { readText } from '@rules/text-fields';
import { offRound, readStopNumber, renumbered, stopsToSave, takenElsewhere } from './stopOrder';

const NOTHING_TYPED = {};

function readName(text, otherNames) {
  const name = readText('round', text);
  const isTaken = otherNames.some((other) => searchForm(other) === searchForm(text));
  return isTaken ? { problem: 'You already have a round with this name' } : name;
}

/** The form for the round that was named `before`, or for a new one. `shops` are the accepted Connections. */
export function useRoundForm({ before, book, shops }) {
  const confirm = useConfirm();
  const [saveStops, { isLoading }] = useSaveStops();
  const [openedWith] = useState(() =>
    (before ? book.on(before, shops).sort(book.byStop) : []).map(({ id }) => id),
  );
  const [own, setOwn] = useState({ names: before ? [before] : [], ids: openedWith });
  const [tickedHere, setTickedHere] = useState([]);
  const otherNames = book.names.filter((name) => !own.names.includes(name));
  const form = useForm(
    { name: before ?? '', ids: openedWith, typed: NOTHING_TYPED },
    { name: (text) => readName(text, otherNames) },
  );
  const leave = useLeaveGuard(form.hasChanges);

  const { typed } = form.values;
  const shopOf = new Map(shops.map((shop) => [shop.id, shop]));
  const gone = new Set(takenElsewhere(book, own, openedWith).filter((id) => !tickedHere.includes(id)));
  const ids = form.values.ids.filter((id) => shopOf.has(id) && !gone.has(id));
  const problemOf = (id) => readStopNumber(typed[id] ?? '').problem;

  function arrange(order) {
    form.set('ids', order);
    form.set('typed', Object.fromEntries(order.filter(problemOf).map((id) => [id, typed[id]])));
  }

  function choose(chosen, isOn, area) {
    const changed = new Set(chosen.map(({ id }) => id));
    const had = new Set(ids);
    const added = [...changed].filter((id) => !had.has(id));
    form.set('ids', isOn ? [...ids, ...added] : ids.filter((id) => !changed.has(id)));
    if (isOn) setTickedHere([...tickedHere, ...added]);
    if (isOn && area && form.values.name === '') form.set('name', [...area].slice(0, LIMITS.round).join(''));
  }

  async function send(stops, confirmation) {
    const { error } = await saveStops(stops);
    if (error) return form.refuse(error);
    showToast({ text: confirmation });
    leave();
  }

  function save() {
    const name = form.read()?.name;
    if (!name) return;
    if (ids.length === 0) return form.refuse({ message: 'Choose at least one shop' });
    const mistyped = shopOf.get(ids.find(problemOf));
    if (mistyped) return form.refuse({ message: `${mistyped.retailerName}: ${problemOf(mistyped.id)}` });
    const connections = renumbered(ids, typed).map((id) => shopOf.get(id));
    setOwn({ names: [...own.names, name], ids: [...own.ids, ...ids] });
    send(stopsToSave({ book, own, name, connections }), `${name} is saved`);
  }

  async function clear() {
    const isSure = await confirm({
      title: `Clear ${before}?`,
      message: 'Its shops will be on no round, and the order of its stops is lost. No order changes.',
      choices: [{ label: 'Clear the round', variant: 'danger' }],
    });
    if (isSure)
      send(book.stops.filter(({ round }) => own.names.includes(round)).map(offRound), `${before} is cleared`);
  }

  return {
    nameField: form.field('name'),
    error: form.errors.form,
    busy: isLoading,
    stops: ids.map((id) => ({ ...shopOf.get(id), typed: typed[id], problem: problemOf(id) })),
    isUnsorted: ids.some((id) => typed[id] && !problemOf(id)),
    choose,
    type: (id, text) => form.set('typed', { ...typed, [id]: text }),
    sort: () => arrange(renumbered(ids, typed)),
    step(id, by) {
      const order = renumbered(ids, typed);
      arrange(renumbered(order, { [id]: String(order.indexOf(id) + 1 + by) }));
    },
    save,
    clear,
  };
}
