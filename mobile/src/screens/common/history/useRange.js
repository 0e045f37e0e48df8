import { useState } from 'react';
import { useServerNow } from '@/hooks/useServerNow';
import { useUser } from '@/hooks/useUser';
import { useSummary } from '@/store/api/orders';
import { fromLocalTime } from '@rules/dates';
import { monthAround } from './ranges';

const MOST_SHOPS_FOR_ALL_DATES = 200;

/** Like useState, for History's dates. A large dairy's whole past is slow to add up, so it starts on this month. */
export function useRange(partyUid) {
  const { data: summary } = useSummary(undefined, { skip: useUser().role !== 'distributor' });
  const now = useServerNow();
  const isLarge = !partyUid && summary?.connected > MOST_SHOPS_FOR_ALL_DATES;
  return useState(() => (isLarge ? monthAround(fromLocalTime(now)) : {}));
}
