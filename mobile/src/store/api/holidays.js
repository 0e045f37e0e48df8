import { createAction } from '@reduxjs/toolkit';
import { ordersChanged } from '../cache/changes';
import { whenAnswered, wholeList } from './base';
import { defineQueries, defineWrites } from './define';

const holidaySaved = createAction('cache/holidaySaved');
const holidayTakenBack = createAction('cache/holidayTakenBack');

const without = (holidays, id) => holidays.filter((holiday) => holiday.id !== id);

export const holidayQueries = defineQueries({
  holidays: {
    queryFn: wholeList((retailerUid) => ({ path: '/holidays', params: { retailerUid } })),
    providesTags: ['Holidays'],
    patches: {
      [holidaySaved.type]: (holidays, saved) => [...without(holidays, saved.id), saved],
      [holidayTakenBack.type]: without,
    },
  },
});

const showSaved =
  ({ orders, warnings: _warnings, ...holiday }) =>
  (dispatch) => {
    dispatch(ordersChanged(orders));
    dispatch(holidaySaved(holiday));
  };

const changeHoliday = (id, body) => ({ method: 'PATCH', path: `/holidays/${id}`, body });

const AFFECTED = ['Holidays', 'StandingOrders', 'OrderViews'];

const writes = defineWrites({
  addHoliday: {
    query: (body) => ({ method: 'POST', path: '/holidays', body }),
    creates: true,
    amend: changeHoliday,
    onQueryStarted: whenAnswered(showSaved),
    invalidatesTags: AFFECTED,
  },
  changeHoliday: {
    query: ({ id, ...body }) => changeHoliday(id, body),
    onQueryStarted: whenAnswered(showSaved),
    invalidatesTags: AFFECTED,
  },
  takeBackHoliday: {
    query: (id) => ({ method: 'DELETE', path: `/holidays/${id}` }),
    onQueryStarted: whenAnswered((_, id) => holidayTakenBack(id)),
    invalidatesTags: [...AFFECTED, 'Orders'],
  },
});

/** A shop's own holidays. A distributor gets those of the shop `retailerUid`, or else of all its shops. */
export const useHolidays = holidayQueries.holidays.useAnswer;
export const useAddHoliday = writes.addHoliday.useMutation;
export const useChangeHoliday = writes.changeHoliday.useMutation;
export const useTakeBackHoliday = writes.takeBackHoliday.useMutation;
