import { useDispatch, useSelector } from 'react-redux';
import { selectSaved, valueSaved } from '@/store/saved';

/** Like useState, for a value that this account keeps on this device. Saving undefined removes it. */
export function useSaved(name) {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectSaved(state, name));
  return [value, (next) => dispatch(valueSaved({ name, value: next }))];
}
