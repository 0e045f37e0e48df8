import { screen } from '@testing-library/react-native';
import { SlotRemark } from '@/screens/common/order-form/SlotRemark';
import { askAboutExistingOrder } from '@/screens/common/order-form/questions';
import { renderInFrame } from '../kit/renderInFrame';

jest.mock('@/hooks/useOpen', () => ({ useOpen: () => jest.fn() }));

const when = { date: '2027-01-07', slot: 'evening' };
const lines = [{ name: 'Toned milk', unit: 'L', quantity: 12 }];
const orderThatIs = (status) => ({ id: 'a', deliveryDate: when.date, slot: when.slot, status, lines });

test('with Repeat on, the offer to edit says that an edit does not repeat', () => {
  renderInFrame(<SlotRemark {...when} order={orderThatIs('pending')} repeats />);
  expect(screen.getByText(/12 L of Toned milk. An edit does not repeat/)).toBeTruthy();
});

test('a delivered order in the slot is pointed out, and never offered for editing', () => {
  const order = orderThatIs('delivered');
  renderInFrame(<SlotRemark {...when} partner={{ orders: [order] }} />);
  expect(screen.getByText(/^Already delivered for then: 12 L of Toned milk/)).toBeTruthy();
  expect(
    askAboutExistingOrder({ order }, { ...when, party: {}, note: '' }, { requested: lines }).choices,
  ).toEqual([{ label: 'Open order', value: 'open' }]);
});
