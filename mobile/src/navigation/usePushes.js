import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useUser } from '@/hooks/useUser';
import { askToAlert } from '@/services/alertPermission';
import { createPushGateway } from '@/services/push/pushGateway';
import { callServer } from '@/store/server/callServer';
import { selectIsOnline } from '@/store/server/reachability';
import { selectUid } from '@/store/session/slice';
import { useOpenTarget } from '@/hooks/useOpen';

/** Has this phone receive the signed-in account's pushes, and opens what a tapped one is about. */
export function usePushes() {
  const dispatch = useDispatch();
  const store = useStore();
  const user = useUser();
  const online = useSelector(selectIsOnline);
  const openTarget = useOpenTarget();
  const [gateway] = useState(() => createPushGateway((call) => dispatch(callServer(call))));
  const ownUid = user?.uid;
  const wanted = user?.notificationsOn;

  const open = useEffectEvent(({ uid, target }) => uid === ownUid && target && openTarget(target));

  useEffect(() => {
    askToAlert();
    const stopOpening = gateway.onOpen((push) => open(push));
    return () => {
      stopOpening();
      // The next person to hold this phone must not read this account's pushes. Leaving the app keeps them.
      if (selectUid(store.getState()) !== ownUid) gateway.clear();
    };
  }, [gateway, ownUid, store]);

  // Done again on each return of the signal, since an earlier try may have been lost.
  useEffect(() => {
    if (online && wanted) return gateway.onDeviceToken(gateway.register);
    if (online && wanted === false) gateway.unregister();
    return undefined;
  }, [gateway, online, wanted]);
}
