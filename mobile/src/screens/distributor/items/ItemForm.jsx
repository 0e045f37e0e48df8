import { useState } from 'react';
import { Banner } from '@/components/feedback/Banner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { Select } from '@/components/pickers/Select';
import { showToast } from '@/components/feedback/toast';
import { Toggle } from '@/components/forms/Toggle';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useLeaveGuard } from '@/components/overlays/useLeaveGuard';
import { useForm } from '@/hooks/useForm';
import { useOpen } from '@/hooks/useOpen';
import { useUser } from '@/hooks/useUser';
import { money } from '@/services/deviceFormat';
import { useAddItem, useChangeItem, useDeleteItem, useItems } from '@/store/api/items';
import { useItemIsOnOrder } from '@/store/api/orders';
import { goesInCrates } from '@rules/crates';
import { UNITS, unitLabel } from '@rules/order-lines';
import { READERS, draftOf } from './itemDraft';
import { UNIT_NAMES, deleteQuestion, inactiveWarning, saveQuestions, unitWarning } from './itemWords';

// An item may have a unit that only a later version knows.
const unitOptions = (current) =>
  [...new Set([...UNITS, current])].map((value) => ({ value, label: UNIT_NAMES[value] ?? value }));

/** Adds an item, or changes `item`. Only what was touched is sent, so a change from another phone survives. */
export function ItemForm({ item }) {
  const { uid, currency } = useUser();
  const { data: items = [] } = useItems(uid);
  const { data: isOnOrder } = useItemIsOnOrder(item?.id, { skip: !item });
  const open = useOpen();
  const confirm = useConfirm();
  const [addItem, adding] = useAddItem();
  const [changeItem, changing] = useChangeItem();
  const saving = item ? changing : adding;
  const [deleteItem, deleting] = useDeleteItem();
  const [initial] = useState(() => draftOf(item));
  const form = useForm(initial, READERS);
  const { values: draft, errors } = form;
  const leave = useLeaveGuard(form.hasChanges);

  function finish({ data: saved, error }, text) {
    if (error) return form.refuse(error);
    showToast({ text });
    // While it is not known whether orders hold the item, that screen finds out.
    const offersToTakeOff = item && initial.active && saved?.active === false && isOnOrder !== false;
    if (offersToTakeOff) leave('TakeOffItem', { itemId: item.id });
    else leave();
  }

  async function save() {
    const values = form.read();
    if (!values) return;
    // An earlier Save may have arrived unheard: its fields are sent again, and it is no namesake of itself.
    const isTouched = (name) => !item || draft[name] !== initial[name] || name in (saving.originalArgs ?? {});
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => isTouched(name)));
    // The server clears it with a new unit, unless it is sent too.
    if ('unit' in changes) changes.perCrate = values.perCrate;
    const others = items.filter(({ id }) => id !== item?.id);
    for (const question of saveQuestions(changes, { others, tried: saving.originalArgs })) {
      if (!(await confirm(question))) return;
    }
    finish(await (item ? changeItem({ id: item.id, ...changes }) : addItem(changes)), 'Item saved');
  }

  // A crate of 24 packs is not a crate of 24 litres.
  function changeUnit(unit) {
    if (unit === draft.unit) return;
    form.set('unit', unit);
    form.set('perCrate', unit === initial.unit ? initial.perCrate : '');
  }

  async function remove() {
    if (!(await confirm(deleteQuestion(item)))) return;
    const outcome = await deleteItem(item.id);
    finish(outcome, outcome.data ? 'Item made inactive' : 'Item deleted');
  }

  const { value: price } = READERS.price(draft.price);
  const inactiveNote = item?.active && !draft.active && inactiveWarning(item);
  const footer = (
    <>
      {inactiveNote ? <Banner text={inactiveNote} /> : null}
      {errors.form ? <Banner kind="error" text={errors.form} /> : null}
      <Button title="Save item" busy={saving.isLoading} disabled={deleting.isLoading} onPress={save} />
    </>
  );

  return (
    <Screen title={item ? 'Edit item' : 'New item'} back scroll footer={footer}>
      {item && !initial.active && isOnOrder ? (
        <Banner
          text="Open orders still hold this item."
          action={{ label: 'See those orders', onPress: () => open('TakeOffItem', { itemId: item.id }) }}
        />
      ) : null}
      <Card>
        <Field label="Name" placeholder="Toned milk" autoCapitalize="sentences" {...form.field('name')} />
        <Select label="Unit" options={unitOptions(initial.unit)} value={draft.unit} onChange={changeUnit} />
        {item && draft.unit !== item.unit ? <Banner text={unitWarning(item)} /> : null}
        <Field
          label="Price"
          inputMode="decimal"
          hint={
            price === undefined
              ? `In ${currency}, for one ${unitLabel(draft.unit)}`
              : `Shops will see ${money(price, currency)} / ${unitLabel(draft.unit)}`
          }
          {...form.field('price')}
        />
        {goesInCrates(draft.unit) ? (
          <Field
            label="How many in a crate (optional)"
            inputMode="numeric"
            hint="The Dashboard then counts this item in crates"
            {...form.field('perCrate')}
          />
        ) : null}
        <Field label="Description (optional)" multiline {...form.field('description')} />
      </Card>
      <Card rows>
        <Toggle
          title="Active"
          subtitle={draft.active ? 'Shops can order it' : 'Hidden from shops'}
          value={draft.active}
          onChange={(active) => form.set('active', active)}
        />
      </Card>
      {item ? (
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          title="Delete item"
          busy={deleting.isLoading}
          disabled={saving.isLoading}
          onPress={remove}
        />
      ) : null}
    </Screen>
  );
}
