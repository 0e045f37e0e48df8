import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { afterNextFrame } from '@/components/base/afterFrame';
import { colors } from '@/constants/theme';
import { BeforeFirstFrameContext } from '@/store/api/firstFrame';
import { useFreshProfile } from '@/store/api/profile';
import { selectSession } from '@/store/session/slice';
import { LaterScreensLoader } from './later';
import { linkingFor } from './linking';
import { RoleNavigator, SignedOutNavigator } from './navigators';
import { useInviteLinks } from './useInviteLinks';
import { useNoticeToasts } from './useNoticeToasts';
import { usePushes } from './usePushes';
import { useUnfinishedVerifying } from './useUnfinishedVerifying';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const DOCUMENT_TITLE = { formatter: () => 'Milk Orders' };

// A hidden page draws no frames.
const onceDrawn = (work) => (AppState.currentState === 'background' ? work() : afterNextFrame(work));

function InviteLinks({ role }) {
  useInviteLinks(role);
  return null;
}

function FreshProfile() {
  useFreshProfile();
  return null;
}

function AccountListeners() {
  useNoticeToasts();
  usePushes();
  useUnfinishedVerifying();
  return null;
}

function Navigation({ token, role }) {
  // What can open a screen waits until there are screens to open, but no longer, or a link could be missed.
  const [ready, setReady] = useState(false);
  // No request holds up their first frame.
  const [drawn, setDrawn] = useState(false);

  function onReady() {
    setReady(true);
    onceDrawn(() => setDrawn(true));
  }

  return (
    <NavigationContainer
      linking={linkingFor(role)}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      <BeforeFirstFrameContext value={!drawn}>
        {role ? <RoleNavigator role={role} /> : <SignedOutNavigator needsProfile={Boolean(token)} />}
      </BeforeFirstFrameContext>
      {drawn && <LaterScreensLoader />}
      {ready && <InviteLinks role={role} />}
      {ready && role && <AccountListeners />}
      {drawn && role && <FreshProfile />}
    </NavigationContainer>
  );
}

/** Starts afresh for each account, so that none sees another's screens. */
export function AppNavigation() {
  const { token, user } = useSelector(selectSession);
  return <Navigation key={user?.uid} token={token} role={user?.role} />;
}
