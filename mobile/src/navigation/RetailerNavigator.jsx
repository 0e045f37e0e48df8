import { TabBar } from '@/components/TabBar';
import { useQueue } from '@/hooks/useQueue';
import { HistoryScreen } from '@/screens/common/history/HistoryScreen';
import { ProfileScreen } from '@/screens/common/profile/ProfileScreen';
import { DistributorListScreen } from '@/screens/retailer/distributors/DistributorListScreen';
import { DistributorScreen } from '@/screens/retailer/distributors/DistributorScreen';
import { OrderFormScreen } from '@/screens/retailer/order-form/OrderFormScreen';
import { ReminderToggle } from '@/screens/retailer/orders/ReminderToggle';
import { ShopOrdersScreen } from '@/screens/retailer/orders/ShopOrdersScreen';
import { StandingOrderFormScreen } from '@/screens/retailer/standing/StandingOrderFormScreen';
import { StandingOrderScreen } from '@/screens/retailer/standing/StandingOrderScreen';
import { commonScreens } from './commonScreens';
import { NO_HEADER, Stack, Tabs } from './navigators';

function DistributorsStack() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="DistributorList" component={DistributorListScreen} />
      <Stack.Screen name="Distributor" component={DistributorScreen} />
      <Stack.Screen name="StandingOrder" component={StandingOrderScreen} />
    </Stack.Navigator>
  );
}

const ShopProfile = () => <ProfileScreen notificationRows={<ReminderToggle />} />;

function RetailerTabs() {
  const notSent = useQueue().filter((entry) => entry.order && entry.state === 'refused').length;
  // Orders is never lazy: it keeps cached all that ordering needs without a signal.
  const ordersOptions = { title: 'Orders', icon: 'receipt', lazy: false, tabBarBadge: notSent || undefined };

  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar role="retailer" {...props} />}>
      <Tabs.Screen name="Orders" component={ShopOrdersScreen} options={ordersOptions} />
      <Tabs.Screen
        name="Distributors"
        component={DistributorsStack}
        options={{ title: 'Distributors', icon: 'business' }}
      />
      <Tabs.Screen name="History" component={HistoryScreen} options={{ title: 'History', icon: 'time' }} />
      <Tabs.Screen name="Profile" component={ShopProfile} options={{ title: 'Profile', icon: 'person' }} />
    </Tabs.Navigator>
  );
}

export function RetailerNavigator() {
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Tabs" component={RetailerTabs} />
      <Stack.Screen name="OrderForm" component={OrderFormScreen} />
      <Stack.Screen name="StandingOrderForm" component={StandingOrderFormScreen} />
      {commonScreens}
    </Stack.Navigator>
  );
}
