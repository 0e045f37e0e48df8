import { useNavigation } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryState } from '@/components/feedback/QueryState';
import { Screen } from '@/components/layout/Screen';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createObservable } from '@/services/browser/observable';
import { areFilesKept, isReleaseOutdated, keepFilesOffline } from '@/services/browser/release';
import { selectIsFetching } from '@/store/api/base';
import { selectIsOnline } from '@/store/server/reachability';

// Longer than the gap between one answer and the request that follows from it.
const QUIET_MS = 300;
const NOT_FETCHED = 'This part of the app is not on this phone yet. It needs a signal once.';

// Not React.lazy, which never tries again, and holds its fallback for 300 ms even when the script is at hand.
const later = createObservable({ screens: undefined, failed: false });

async function fetchScreens() {
  if (later.get().screens) return;
  try {
    later.set({ screens: await import('./laterScreens') });
  } catch (error) {
    console.warn(error);
    later.set({ failed: true });
  }
  // Only now, or the worker would download the same script beside the page.
  keepFilesOffline();
}

function fetchInView() {
  later.set({ ...later.get(), failed: false });
  return fetchScreens();
}

// A server that has been upgraded no longer has this release's script.
async function tryAgain() {
  await fetchInView();
  if (later.get().failed && (await isReleaseOutdated())) location.reload();
}

const TRY_AGAIN = { label: 'Try again', icon: 'refresh', onPress: tryAgain };

function WaitingScreen({ failed }) {
  const navigation = useNavigation();
  const { type, index } = navigation.getState();
  return (
    <Screen title="Milk Orders" back={type === 'stack' && index > 0} scroll>
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Could not load this"
          text={NOT_FETCHED}
          action={TRY_AGAIN}
        />
      ) : (
        <QueryState query={{}} />
      )}
    </Screen>
  );
}

const WaitingPart = ({ failed }) =>
  failed ? (
    <Banner text={NOT_FETCHED} action={TRY_AGAIN} />
  ) : (
    <ActivityIndicator aria-label="Loading" size="large" />
  );

function Fetching({ Waiting, failed }) {
  // On a signal that passes nothing, the browser takes minutes to give up.
  const isOutOfReach = useIsOffline() && !areFilesKept();
  useEffect(() => void fetchInView(), []);
  return <Waiting failed={failed || isOutOfReach} />;
}

function Later({ name, Waiting, props }) {
  const { screens, failed } = useSyncExternalStore(later.subscribe, later.get);
  if (!screens) return <Fetching Waiting={Waiting} failed={failed} />;
  const Component = screens[name];
  return <Component {...props} />;
}

const standIn = (Waiting) => (name) =>
  function StandIn(props) {
    return <Later name={name} Waiting={Waiting} props={props} />;
  };

/** The screen that laterScreens.js exports under this name. */
export const laterScreen = standIn(WaitingScreen);

/** The same for a part of a screen. */
export const laterPart = standIn(WaitingPart);

/** Fetches the later screens once the first no longer needs the signal, and again when a lost signal returns. */
export function LaterScreensLoader() {
  const isSignalInUse = useSelector((state) => selectIsFetching(state) && !areFilesKept());
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (isSignalInUse) return undefined;
    const timer = setTimeout(fetchScreens, QUIET_MS);
    return () => clearTimeout(timer);
  }, [isSignalInUse, isOnline]);

  return null;
}
