import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { CodeBoxes } from '@/components/forms/CodeBoxes';
import { DatePicker } from '@/components/pickers/DatePicker';
import { Select } from '@/components/pickers/Select';
import { Stepper } from '@/components/forms/Stepper';
import { TimePicker } from '@/components/pickers/TimePicker';
import { renderInFrame } from './renderInFrame';

const button = (name) => screen.getByRole('button', { name });

describe('Stepper', () => {
  const quantity = () => screen.getByLabelText('Quantity of Milk');

  function Milk({ start, onChange }) {
    const [value, setValue] = useState(start);
    function change(next, problem) {
      setValue(next);
      onChange?.(next, problem);
    }
    return <Stepper name="Milk" value={value} onChange={change} />;
  }

  afterEach(() => jest.useRealTimers());

  test('ADD readies the number for typing, in any script', () => {
    const onChange = jest.fn();
    renderInFrame(<Milk start={0} onChange={onChange} />);
    fireEvent.press(button('Add Milk'));
    expect(quantity().props).toMatchObject({ value: '1', autoFocus: true, selectTextOnFocus: true });
    fireEvent.changeText(quantity(), '२४');
    expect(onChange).toHaveBeenLastCalledWith(24, undefined);
    fireEvent.press(button('More Milk'));
    expect(quantity()).toHaveDisplayValue('25');
  });

  test('an emptied number turns back into ADD only when the typing ends', () => {
    renderInFrame(<Milk start={5} />);
    fireEvent(quantity(), 'focus');
    fireEvent.changeText(quantity(), '');
    fireEvent(quantity(), 'blur');
    expect(button('Add Milk')).toBeOnTheScreen();
  });

  test.each([
    ['1.5', 'Use whole numbers only'],
    ['1000', '999 is the most per item'],
  ])('%s counts as nothing, and stays on show with its message', (text, problem) => {
    const onChange = jest.fn();
    renderInFrame(<Milk start={5} onChange={onChange} />);
    fireEvent.changeText(quantity(), text);
    fireEvent(quantity(), 'blur');
    expect(onChange).toHaveBeenLastCalledWith(0, problem);
    expect(quantity()).toHaveDisplayValue(text);
    expect(screen.getByText(problem)).toBeOnTheScreen();
  });

  test("a reused row does not show another item's typing", () => {
    renderInFrame(<Stepper name="Milk" value={0} onChange={() => {}} />);
    fireEvent.press(button('Add Milk'));
    fireEvent.changeText(quantity(), '1.5');
    screen.rerender(<Stepper name="Curd" value={0} onChange={() => {}} />);
    expect(button('Add Curd')).toBeOnTheScreen();
  });

  test.each([
    ['More Milk', 994, '999'],
    ['Less Milk', 6, '1'],
  ])('holding %s repeats from %d and stops at %s', (name, start, end) => {
    jest.useFakeTimers();
    renderInFrame(<Milk start={start} />);
    fireEvent(button(name), 'longPress');
    for (let beat = 0; beat < 10; beat += 1) act(() => jest.advanceTimersByTime(80));
    expect(quantity()).toHaveDisplayValue(end);
  });
});

describe('CodeBoxes', () => {
  test.each(['123456', '123 456', '१२३४५६', 'Valid for 10 minutes: 123456'])(
    'reads the code in "%s"',
    (text) => {
      const onComplete = jest.fn();
      renderInFrame(<CodeBoxes value="" onChange={() => {}} onComplete={onComplete} />);
      fireEvent.changeText(screen.getByLabelText('Code'), text);
      expect(onComplete.mock.calls).toEqual([['123456']]);
    },
  );

  test.each([
    ['1234', '12345'],
    ['123456', '1234567'],
  ])('going from %s to %s submits nothing', (value, text) => {
    const onComplete = jest.fn();
    renderInFrame(<CodeBoxes value={value} onChange={() => {}} onComplete={onComplete} />);
    fireEvent.changeText(screen.getByLabelText('Code'), text);
    expect(onComplete).not.toHaveBeenCalled();
  });
});

test('a focused input stops selecting its text, which Android would do again while it is typed', () => {
  renderInFrame(<Stepper name="Milk" value={12} onChange={() => {}} />);
  const input = screen.getByLabelText('Quantity of Milk');
  expect(input).toHaveProp('selectTextOnFocus', true);
  fireEvent(input, 'focus');
  expect(input).toHaveProp('selectTextOnFocus', false);
});

test("an option is chosen from the platform's own list", () => {
  const onChange = jest.fn();
  const options = ['L', 'crate', 'kg'].map((value) => ({ value, label: value }));
  renderInFrame(<Select label="Unit" options={options} value="L" onChange={onChange} />);
  const onIos = Platform.OS === 'ios';
  if (onIos) fireEvent.press(button('Unit'));
  const [control] = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && /Picker/.test(type));
  if (onIos) act(() => control.props.onChange({ nativeEvent: { newValue: 'kg', newIndex: 2 } }));
  else act(() => control.props.onSelect({ nativeEvent: { position: 2 } }));
  if (onIos) fireEvent.press(button('Done'));
  expect(onChange.mock.calls).toEqual([['kg']]);
});

describe('date and time pickers', () => {
  /** Opens the platform's picker, chooses that moment, and returns what the picker was opened with. */
  function pick(label, moment) {
    fireEvent.press(button(label));
    const onIos = Platform.OS === 'ios';
    const settings = onIos
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : DateTimePickerAndroid.open.mock.lastCall[0];
    act(() => settings.onValueChange({}, moment));
    if (onIos) fireEvent.press(button('Done'));
    return settings;
  }

  test('a date opens within its limits and comes back as text', () => {
    const onChange = jest.fn();
    renderInFrame(
      <DatePicker label="Day" value="2027-01-01" min="2027-01-06" max="2027-01-20" onChange={onChange} />,
    );
    expect(pick('Day', new Date(2027, 0, 9, 23, 59))).toMatchObject({
      mode: 'date',
      value: new Date(2027, 0, 6, 12),
      minimumDate: new Date(2027, 0, 6, 12),
      maximumDate: new Date(2027, 0, 20, 12),
    });
    expect(onChange.mock.calls).toEqual([['2027-01-09']]);
  });

  test('a time opens at its value and comes back on the 24-hour clock', () => {
    const onChange = jest.fn();
    renderInFrame(<TimePicker label="Closes" value="06:00" onChange={onChange} />);
    expect(pick('Closes', new Date(2027, 0, 9, 21, 5)).value.getHours()).toBe(6);
    expect(onChange.mock.calls).toEqual([['21:05']]);
  });
});
