import { useSelector } from 'react-redux';
import { selectServerMinute } from '@/store/server/clock';

/** The server's time in milliseconds, to the minute. The phone's own clock may be wrong. */
export const useServerNow = () => useSelector(selectServerMinute);
