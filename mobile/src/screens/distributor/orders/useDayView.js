import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDayOrders } from '@/store/api/orders';
import { SLOTS } from '@rules/slots';
import { together } from '@/store/partners';
import { useRounds } from '../rounds/useRounds';
import { slotToShow } from './attention';
import { readFilters } from './filters';
import { useOnNewDay } from './useOnNewDay';
import { useOpeningSlot } from './useOpeningSlot';

export const NO_FILTERS = { round: undefined, status: undefined, area: undefined, search: undefined };

/**
 * The date, slot and filters on show, with that date's orders. What the route leaves open is chosen
 * by what needs attention, and held from the moment that it has orders to show.
 * Every filter is a param, so whatever opens Orders with params of its own leaves none behind.
 */
export function useDayView() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { calendar, openDays, suggested } = useOpeningSlot();
  const [lastHeld, hold] = useState(null);

  // An app left open overnight moves on from yesterday's list.
  useOnNewDay(calendar.data?.today, () => {
    hold(null);
    navigation.setParams({ date: undefined, slot: undefined, ...NO_FILTERS });
  });

  const asked = readFilters(params);
  const held = lastHeld?.params === params ? lastHeld : null;

  const date = asked.date ?? held?.date ?? suggested?.date;
  const orders = useDayOrders(date, { skip: !date });
  const { status, area, search } = asked;
  const { book, round, query: stops } = useRounds(asked.round);
  const query = round ? together([orders, stops], orders.data) : orders;
  const openingSlot = asked.date ? slotToShow(orders.data ?? [], status) : (suggested?.slot ?? SLOTS[0]);
  const slot = asked.slot ?? held?.slot ?? openingSlot;

  const isOnShow = (order) => order.slot === slot && (!status || order.status === status);
  if (!held && orders.data?.some(isOnShow)) hold({ params, date, slot });

  return {
    date,
    slot,
    round,
    book,
    status,
    area,
    search,
    calendar: calendar.data,
    openDays,
    query: date ? query : { error: calendar.error, refetch: calendar.refetch },
    show: (changes) => navigation.setParams({ date, slot, ...changes }),
  };
}
