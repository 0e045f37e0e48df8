import { act, render, screen } from '@testing-library/react-native';
import { TapShield } from '@/screens/common/orders/TapShield';

test('what has just appeared is covered for the length of a double tap, and no longer', () => {
  jest.useFakeTimers();
  render(<TapShield />);
  act(() => jest.advanceTimersByTime(250));
  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  act(() => jest.advanceTimersByTime(100));
  expect(screen.toJSON()).toBeNull();
  jest.useRealTimers();
});
