import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { newDraft } from '@/screens/common/order-form/draft';
import { useDraftKeeping } from '@/screens/common/order-form/useSavedDrafts';
import { ORDER_DRAFTS, selectSaved } from '@/store/saved';
import { closeApps, launchStore } from '../support/device';

afterEach(() => {
  jest.useRealTimers();
  return closeApps();
});

test('a draft that has been placed is not brought back by a save that was still to come', async () => {
  const { store } = await launchStore({ uid: 'shop', token: 'token' });
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const opened = newDraft({ uid: 'dairy' }, { date: '2999-01-01', slot: 'morning' });
  const notesSaved = () => {
    act(() => jest.advanceTimersByTime(1000));
    return selectSaved(store.getState(), ORDER_DRAFTS).map(({ note }) => note);
  };

  jest.useFakeTimers();
  const form = renderHook(useDraftKeeping, { wrapper, initialProps: { ...opened, note: 'Back' } });
  expect(notesSaved()).toEqual(['Back']);
  form.rerender({ ...opened, note: 'Back door' });
  form.result.current.forget();
  expect(notesSaved()).toEqual([]);
});
