import { useDispatch, useSelector } from 'react-redux';
import { discard, submit } from '@/store/queue/actions';
import { selectQueue } from '@/store/queue/slice';

export const useQueue = () => useSelector(selectQueue);

export function useQueueActions() {
  const dispatch = useDispatch();
  return {
    submit: (draft, options) => dispatch(submit(draft, options)),
    discard: (entryId) => dispatch(discard(entryId)),
  };
}
