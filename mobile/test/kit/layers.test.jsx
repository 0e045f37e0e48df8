import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Field } from '@/components/forms/Field';
import { Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/feedback/toast';
import { useConfirm } from '@/components/overlays/useConfirm';
import { pressBack } from '../support/system';
import { renderInFrame } from './renderInFrame';

const button = (name) => screen.queryByRole('button', { name });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function Orders({ onAnswer }) {
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState('');
  const confirm = useConfirm();
  const ask = async () =>
    onAnswer(await confirm({ title: 'Reject it?', choices: [{ label: 'Yes', value: reason }] }));
  return (
    <Screen title="Orders">
      <Button title="Asha" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Order" onClose={() => setOpen(false)}>
        <Field label="Reason" value={reason} onChangeText={setReason} />
        <Button title="Reject" onPress={ask} />
      </Sheet>
    </Screen>
  );
}

function openSheet() {
  const onAnswer = jest.fn();
  renderInFrame(<Orders onAnswer={onAnswer} />);
  expect(button('Reject')).not.toBeOnTheScreen();
  press('Asha');
  return onAnswer;
}

test('a sheet hides the screen from screen readers until it is closed', () => {
  openSheet();
  expect(button('Asha')).not.toBeOnTheScreen();
  press('Close');
  expect(button('Reject')).not.toBeOnTheScreen();
  expect(button('Asha')).toBeOnTheScreen();
});

test('a dialog over a sheet resolves to the choice, once after a double tap', async () => {
  const onAnswer = openSheet();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'No stock');
  const reject = button('Reject');
  fireEvent.press(reject);
  fireEvent.press(reject);
  press('Yes');
  await waitFor(() => expect(onAnswer.mock.calls).toEqual([['No stock']]));
  expect(button('Yes')).not.toBeOnTheScreen();
});

test('the back button closes the dialog with no choice, and then the sheet', async () => {
  const onAnswer = openSheet();
  press('Reject');
  await pressBack();
  expect(onAnswer.mock.calls).toEqual([[null]]);
  expect(button('Reject')).toBeOnTheScreen();
  await pressBack();
  expect(button('Reject')).not.toBeOnTheScreen();
  expect(await pressBack()).toBe(false);
});

test("a toast's action can be taken once", () => {
  const onPress = jest.fn();
  renderInFrame(<Screen />);
  act(() => showToast({ text: 'Order placed', action: { label: 'Undo', onPress } }));
  press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(button('Undo')).not.toBeOnTheScreen();
});

test('a message shows once, in whatever is in front, and a tap clears it', () => {
  const withSheet = (visible) => (
    <Screen title="Orders">
      <Sheet title="Reason" visible={visible} onClose={() => {}} />
    </Screen>
  );
  renderInFrame(withSheet(true));
  act(() => showToast({ text: 'Saved' }));
  expect(within(screen.getByLabelText('Reason')).getByText('Saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);

  screen.rerender(withSheet(false));
  fireEvent.press(screen.getByText('Saved'));
  expect(screen.queryByText('Saved')).toBeNull();
});
