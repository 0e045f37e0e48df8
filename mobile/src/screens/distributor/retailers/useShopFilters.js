import { useState } from 'react';
import { useSettledText } from '@/hooks/useSettledText';
import { useRounds } from '../rounds/useRounds';

/** For `notOrderedFor`: whichever date is now being ordered for. */
export const NEXT_DATE = 'next';

/** What narrows the connected shops. The `round` and `notOrderedFor` are params, so other screens can open on them. */
export function useShopFilters({ route, navigation }) {
  const [typed, setTyped] = useState('');
  const search = useSettledText(typed);
  const { book, round } = useRounds(route.params?.round);
  return {
    typed,
    setTyped,
    search,
    book,
    round,
    notOrderedFor: route.params?.notOrderedFor,
    show: (changes) => navigation.setParams(changes),
  };
}
