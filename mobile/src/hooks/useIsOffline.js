import { useSelector } from 'react-redux';
import { selectIsOffline, selectIsServerDown } from '@/store/server/reachability';

export const useIsOffline = () => useSelector(selectIsOffline);

/** Whether the app is offline through no fault of its signal. */
export const useIsServerDown = () => useSelector(selectIsServerDown);
