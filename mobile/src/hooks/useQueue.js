import { useDispatch, useSelector } from 'react-redux';
import { discard, dismiss, submit } from '@/store/queue/actions';
import { selectQueue } from '@/store/queue/slice';

export const useQueue = () => useSelector(selectQueue);

export function useQueueActions() {
  const dispatch = useDispatch();
  return {
    submit: (draft, options) => dispatch(submit(draft, options)),
    discard: (entryId, kind) => dispatch(discard(entryId, kind)),
    dismiss: (entryId) => dispatch(dismiss(entryId)),
  };
}
