import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { AppFrame } from '@/components/frame/AppFrame';
import { OfflineBanner } from '@/components/connected/OfflineBanner';
import { ScreenBannerContext } from '@/components/layout/Screen';
import { RouterContext } from '@/hooks/useOpen';
import { useUser } from '@/hooks/useUser';
import { AppNavigation } from '@/navigation/AppNavigation';
import { router } from '@/navigation/router';
import { keepIfInvite } from '@/services/invites';
import { readLaunchLink } from '@/services/launchLink';
import { runInForeground } from '@/store/runInForeground';

function FramedNavigation({ ready }) {
  const role = useUser()?.role;
  return (
    <AppFrame role={role}>
      <ScreenBannerContext value={role && <OfflineBanner />}>
        {ready && <AppNavigation />}
      </ScreenBannerContext>
    </AppFrame>
  );
}

/** `state` is what `createStore` returns. */
export function App({ state }) {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // Before navigation starts, since that rewrites a browser's address.
    keepIfInvite(readLaunchLink());
    const running = state.ready.then(() => {
      const stop = runInForeground(state);
      setReady(true);
      return stop;
    });
    return () => void running.then((stop) => stop());
  }, [state]);

  return (
    <Provider store={state.store}>
      <RouterContext value={router}>
        <FramedNavigation ready={ready} />
      </RouterContext>
    </Provider>
  );
}
