import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '@/components/feedback/toast';
import { useUser } from '@/hooks/useUser';
import { noticeArrived } from '@/store/live/applyEvents';
import { MINUTE_MS } from '@rules/dates';
import { useOpenTarget } from '@/hooks/useOpen';

/** While the app is open, shows what a push would say. */
export function useNoticeToasts() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { role, notificationsOn } = useUser() ?? {};
  const openTarget = useOpenTarget();
  const lastRoutineAt = useRef(0);

  // A distributor gets hundreds of routine notices an evening. Show one a minute, and none on Orders, which lists them.
  function mayShowRoutine() {
    if (role !== 'distributor') return true;
    const tooSoon = Date.now() - lastRoutineAt.current < MINUTE_MS;
    if (tooSoon || navigation.getCurrentRoute()?.name === 'Orders') return false;
    lastRoutineAt.current = Date.now();
    return true;
  }

  const show = useEffectEvent(({ title, body, target, quiet }) => {
    if (quiet && !(notificationsOn && mayShowRoutine())) return;
    showToast({
      kind: 'info',
      text: `${title}\n${body}`,
      action: { label: 'Open', onPress: () => openTarget(target) },
    });
  });

  useEffect(
    () => dispatch(addListener({ actionCreator: noticeArrived, effect: ({ payload }) => show(payload) })),
    [dispatch],
  );
}
