import { useSelector } from 'react-redux';
import { selectIsOffline } from '@/store/server/reachability';

export const useIsOffline = () => useSelector(selectIsOffline);
