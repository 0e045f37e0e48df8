import { useSelector } from 'react-redux';
import { selectIsOffline } from '@/store/link';

export const useIsOffline = () => useSelector(selectIsOffline);
