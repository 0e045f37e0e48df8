import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '@/components/toast';
import { useUser } from '@/hooks/useUser';
import { noticeArrived } from '@/store/live/applyEvents';
import { useOpenTarget } from './useOpen';

/** While the app is open, shows what a push would say. */
export function useNoticeToasts() {
  const dispatch = useDispatch();
  const notificationsOn = useUser()?.notificationsOn;
  const openTarget = useOpenTarget();

  const show = useEffectEvent(({ title, body, target, quiet }) => {
    if (quiet && !notificationsOn) return;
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
