import { useSelector } from 'react-redux';
import { selectUser } from '@/store/session/slice';

export const useUser = () => useSelector(selectUser);
