import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch } from 'react-redux';
import { CrashBoundary } from '@/components/feedback/CrashBoundary';
import { TabBar } from '@/components/frame/TabBar';
import { useQueue } from '@/hooks/useQueue';
import { useSummary } from '@/store/api/orders';
import { refetchKeptAnswers } from '@/store/cache/slice';
import { Covered, STACK_OPTIONS, TABS_PROPS } from './covered';
import { useShopsReadyForOffline } from '@/store/shops';
import { ROUTES, screensOverTabsOf, tabsOf } from './routes';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Every screen draws its own header.
const NO_HEADER = { headerShown: false };

function ScreenBoundary({ route, children }) {
  const dispatch = useDispatch();
  return (
    <CrashBoundary
      // A screen that crashes on a kept answer never gets as far as fetching a newer one.
      onError={() => dispatch(refetchKeptAnswers())}
      // One order that cannot be shown must not hide the next that is opened.
      resetKeys={[route.params]}
    >
      {children}
    </CrashBoundary>
  );
}

const screenLayout = ({ route, children }) => (
  <Covered>
    <ScreenBoundary route={route}>{children}</ScreenBoundary>
  </Covered>
);

function StackNavigator({ routes }) {
  return (
    <Stack.Navigator screenOptions={{ ...NO_HEADER, ...STACK_OPTIONS }} screenLayout={screenLayout}>
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

/** `badges` holds the count to show on a tab, by the tab's name. */
function TabNavigator({ role, badges }) {
  return (
    <Tabs.Navigator
      screenOptions={NO_HEADER}
      screenLayout={screenLayout}
      {...TABS_PROPS}
      tabBar={(props) => <TabBar role={role} {...props} />}
    >
      {tabsOf(role).map(({ name, component, stack, tab }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ ...tab, tabBarBadge: badges[name] || undefined }}
          {...(stack ? { children: () => <StackNavigator routes={stack} /> } : { component })}
        />
      ))}
    </Tabs.Navigator>
  );
}

function RetailerTabs() {
  const notSent = useQueue().filter((entry) => entry.order && entry.state === 'refused').length;
  return <TabNavigator role="retailer" badges={{ Orders: notSent }} />;
}

function DistributorTabs() {
  useShopsReadyForOffline();
  const { data: summary } = useSummary();
  const pending = summary?.openDays.reduce((sum, day) => sum + day.pending, 0);
  return <TabNavigator role="distributor" badges={{ Orders: pending, Retailers: summary?.requests }} />;
}

export function RoleNavigator({ role }) {
  const tabs = { name: 'Tabs', component: role === 'retailer' ? RetailerTabs : DistributorTabs };
  return <StackNavigator routes={[tabs, ...screensOverTabsOf(role)]} />;
}

export function SignedOutNavigator({ needsProfile }) {
  const shown = needsProfile ? 'RoleSetup' : 'SignIn';
  return <StackNavigator routes={ROUTES.signedOut.filter(({ name }) => name === shown)} />;
}
