import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useReminderLead } from '@/hooks/useReminderLead';
import { useUser } from '@/hooks/useUser';
import { askToAlertAtStart } from '@/services/alertPermission';
import { createPushGateway } from '@/services/push/pushGateway';
import { callServer } from '@/store/server/callServer';
import { selectIsOnline } from '@/store/server/reachability';
import { selectUid } from '@/store/session/slice';
import { useOpenTarget } from '@/hooks/useOpen';

/** Has this device receive the signed-in account's pushes, and opens what a tapped one is about. */
export function usePushes() {
  const dispatch = useDispatch();
  const store = useStore();
  const user = useUser();
  const online = useSelector(selectIsOnline);
  const openTarget = useOpenTarget();
  const [gateway] = useState(() => createPushGateway((call) => dispatch(callServer(call))));
  const [reminderLead] = useReminderLead();
  const ownUid = user?.uid;
  const wanted = user?.notificationsOn;

  const open = useEffectEvent(({ uid, target }) => uid === ownUid && target && openTarget(target));

  useEffect(() => {
    askToAlertAtStart();
    const stopOpening = gateway.onOpen((push) => open(push));
    return () => {
      stopOpening();
      // The next person to hold this phone must not read this account's pushes. Leaving the app keeps them.
      if (selectUid(store.getState()) !== ownUid) gateway.forget();
    };
  }, [gateway, ownUid, store]);

  // Android drops an app's new notifications once about 50 are in the tray. What still matters is among the notices.
  useEffect(() => {
    gateway.clear();
    const visibility = AppState.addEventListener('change', (state) => state === 'active' && gateway.clear());
    return () => visibility.remove();
  }, [gateway]);

  // Done again on each return of the signal, since an earlier try may have been lost.
  useEffect(() => {
    if (online && wanted) return gateway.onDeviceToken((token) => gateway.register(token, reminderLead));
    if (online && wanted === false) gateway.unregister();
    return undefined;
  }, [gateway, online, reminderLead, wanted]);
}
