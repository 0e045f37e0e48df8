import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { showToast } from '@/components/toast';
import { Toggle } from '@/components/Toggle';
import { useConfirm } from '@/components/useConfirm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useUser } from '@/hooks/useUser';
import { money } from '@/services/deviceFormat';
import { useDeleteItem, useSaveItem } from '@/store/api/items';
import { UNITS, unitLabel } from '@rules/order-lines';
import { draftOf, readDraft } from './itemDraft';
import { UNIT_NAMES, deleteQuestion, inactiveWarning, unitWarning } from './itemWords';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, label: UNIT_NAMES[value] }));

/** Adds an item, or changes `item`. Only what was touched is sent, so a change from another phone survives. */
export function ItemForm({ item }) {
  const { currency } = useUser();
  const confirm = useConfirm();
  const [saveItem, saving] = useSaveItem();
  const [deleteItem, deleting] = useDeleteItem();
  const [edits, setEdits] = useState({});
  const [problems, setProblems] = useState({});
  const saved = draftOf(item);
  const draft = { ...saved, ...edits };
  const leave = useLeaveGuard(Object.keys(edits).some((name) => edits[name] !== saved[name]));

  const edit = (name) => (value) => {
    setEdits((others) => ({ ...others, [name]: value }));
    setProblems(({ [name]: _put, ...others }) => others);
  };
  const typed = (name) => ({ value: draft[name], error: problems[name], onChangeText: edit(name) });

  function finish({ error }, text) {
    if (error) return setProblems({ [error.field in draft ? error.field : 'form']: error.message });
    showToast({ text });
    leave();
  }

  async function save() {
    const read = readDraft(item ? edits : draft);
    setProblems(read.problems);
    if (Object.keys(read.problems).length > 0) return;
    finish(await saveItem({ id: item?.id, ...read.values }), 'Item saved');
  }

  async function remove() {
    if (!(await confirm(deleteQuestion(item)))) return;
    const outcome = await deleteItem(item.id);
    finish(outcome, outcome.data ? 'Item made inactive' : 'Item deleted');
  }

  const { price } = readDraft({ price: draft.price }).values;
  const inactiveNote = item?.active && !draft.active && inactiveWarning(item);
  const footer = (
    <>
      {inactiveNote ? <Banner text={inactiveNote} /> : null}
      {problems.form ? <Banner kind="error" text={problems.form} /> : null}
      <Button title="Save item" busy={saving.isLoading} disabled={deleting.isLoading} onPress={save} />
    </>
  );

  return (
    <Screen title={item ? 'Edit item' : 'New item'} back scroll footer={footer}>
      <Card>
        <Field label="Name" placeholder="Toned milk" autoCapitalize="sentences" {...typed('name')} />
        <Select label="Unit" options={UNIT_OPTIONS} value={draft.unit} onChange={edit('unit')} />
        {item && draft.unit !== item.unit ? <Banner text={unitWarning(item)} /> : null}
        <Field
          label="Price"
          inputMode="decimal"
          hint={
            price === undefined
              ? `In ${currency}, for one ${unitLabel(draft.unit)}`
              : `Shops will see ${money(price, currency)} / ${unitLabel(draft.unit)}`
          }
          {...typed('price')}
        />
        <Field label="Description (optional)" multiline {...typed('description')} />
      </Card>
      <Card rows>
        <Toggle
          title="Active"
          subtitle={draft.active ? 'Shops can order it' : 'Hidden from shops'}
          value={draft.active}
          onChange={edit('active')}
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
